import { zodResolver } from '@hookform/resolvers/zod';
import {
  emailAuthSchema,
  PASSWORD_LENGTH,
  type EmailAuth,
  type Session,
} from '@vpr/shared/accounts';
import { useState, type ReactNode } from 'react';
import { Controller, useForm, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { api, beginSession } from '@/api';
import { Button, Column, IconButton, Notice, ScreenHeader, TextField } from '@/components/ui';
import { space } from '@/theme';
import { showRefusal } from '../form-refusal';

export type Intent = EmailAuth['intent'];

const WORDS = {
  'sign-up': {
    title: 'Create your account',
    submit: 'Create account',
    other: 'I already have an account',
  },
  'sign-in': { title: 'Welcome back', submit: 'Sign in', other: 'I need an account' },
} as const;

interface EmailFormProps {
  startAs: Intent;
  onBack: () => void;
}

export function EmailForm({ startAs, onBack }: EmailFormProps): ReactNode {
  const form = useForm<EmailAuth>({
    resolver: zodResolver(emailAuthSchema),
    defaultValues: { intent: startAs, email: '', password: '' },
  });
  const { control } = form;
  const { errors, isSubmitting } = useFormState({ control });
  const intent = useWatch({ control, name: 'intent' });
  const [revealed, setRevealed] = useState(false);
  const isNew = intent === 'sign-up';

  const enter = form.handleSubmit((request) =>
    api
      .post<Session>('/auth/email', request, { anonymous: true })
      .then(beginSession)
      .catch((error: unknown) => showRefusal(form, error)),
  );
  const submit = (): void => void (isSubmitting || enter());
  const switchIntent = (): void => {
    form.clearErrors();
    form.setValue('intent', isNew ? 'sign-in' : 'sign-up');
  };

  return (
    <Column gap="lg">
      <View style={styles.header}>
        <ScreenHeader title={WORDS[intent].title} back={onBack} />
      </View>
      <Controller
        control={control}
        name="email"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label="Email"
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.error?.message}
            autoFocus
            autoCapitalize="none"
            autoComplete="email"
            autoCorrect={false}
            inputMode="email"
            enterKeyHint="next"
            onSubmitEditing={() => form.setFocus('password')}
          />
        )}
      />
      <Controller
        control={control}
        name="password"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label="Password"
            value={field.value}
            onChangeText={field.onChange}
            hint={isNew ? `At least ${PASSWORD_LENGTH.min} characters.` : undefined}
            error={fieldState.error?.message}
            secureTextEntry={!revealed}
            autoCapitalize="none"
            autoComplete={isNew ? 'new-password' : 'current-password'}
            autoCorrect={false}
            enterKeyHint="go"
            onSubmitEditing={submit}
            suffix={
              <IconButton
                icon={revealed ? 'eye-off-outline' : 'eye-outline'}
                label={revealed ? 'Hide what I typed' : 'Show what I typed'}
                color="faint"
                onPress={() => setRevealed(!revealed)}
              />
            }
          />
        )}
      />
      {errors.root?.message && <Notice tone="danger" message={errors.root.message} />}
      <Column gap="sm">
        <Button label={WORDS[intent].submit} size="large" busy={isSubmitting} onPress={submit} />
        <Button label={WORDS[intent].other} variant="plain" onPress={switchIntent} />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  // The header brings gutters of its own.
  header: { marginHorizontal: -space.lg, marginVertical: -space.sm },
});
