import { zodResolver } from '@hookform/resolvers/zod';
import { MUSCLE_GROUPS, muscleName, wordsOf, type Exercise } from '@vpr/shared/exercises';
import { trainingNameSchema } from '@vpr/shared/training';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button, ChipGroup, Field, Sheet, TextField } from '@/components/ui';
import { attempt, useLog } from '@/features/workout/log-context';

const MUSCLES = MUSCLE_GROUPS.map((value) => ({ value, label: muscleName(value) }));

const plain = (name: string): string => wordsOf(name).join('') || name;

interface NewExerciseSheetProps {
  name: string;
  existing: readonly Exercise[];
  onCreated: (id: string) => void;
  onClose: () => void;
}

export function NewExerciseSheet(props: NewExerciseSheetProps): ReactNode {
  const { existing, onCreated, onClose } = props;
  const log = useLog();
  const schema = z.object({
    name: trainingNameSchema.refine(
      (name) => !existing.some((exercise) => plain(exercise.name) === plain(name)),
      'An exercise has this name already.',
    ),
    muscle: z.enum(MUSCLE_GROUPS, 'Choose the muscle group it mainly trains.'),
  });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: props.name },
  });
  const create = handleSubmit(async ({ name, muscle }) => {
    onCreated((await log.createExercise({ name, muscleGroups: [muscle] })).id);
  });

  return (
    <Sheet
      open
      title="Your own exercise"
      onClose={onClose}
      footer={
        <Button
          label="Create and add"
          busy={formState.isSubmitting}
          onPress={() => attempt(create())}
        />
      }
    >
      <Controller
        control={control}
        name="name"
        render={({ field, fieldState }) => (
          <TextField
            label="Name"
            autoCapitalize="words"
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={control}
        name="muscle"
        render={({ field, fieldState }) => (
          <Field label="Mainly trains" error={fieldState.error?.message}>
            <ChipGroup
              label="Mainly trains"
              options={MUSCLES}
              value={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
    </Sheet>
  );
}
