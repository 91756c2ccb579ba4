import { REASON_LABELS, REASONS_BY_KIND } from '@vpr/shared/submissions';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { Button, Chip, Column, Field, TextField } from '@/components/ui';
import { space } from '@/theme';
import { useKeyHints } from '../keys/key-cap';
import { capOf } from '../keys/shortcuts';
import { useCommands } from '../keys/use-commands';
import { ChoiceButton } from './choice-button';
import { editDraft, isRejection, useDraft, type Choice } from './drafts';
import type { VerdictControls } from './use-verdict';

export function VerdictForm({ verdict }: { verdict: VerdictControls }): ReactNode {
  const { id, kind } = verdict.item;
  const { choice, note, frame, fault } = useDraft(id);
  const noteField = useRef<TextInput>(null);
  const hinting = useKeyHints();

  useCommands({ note: () => noteField.current?.focus() });
  useEffect(() => {
    if (fault?.field === 'note') noteField.current?.focus();
  }, [fault]);

  const choiceProps = (option: Choice) => ({
    chosen: choice === option,
    onPress: () => verdict.choose(option),
    style: styles.choice,
  });

  return (
    <Column gap="sm">
      <Field error={fault?.field === 'choice' ? fault.message : undefined}>
        <View role="radiogroup" aria-label="Verdict" style={styles.choices}>
          <ChoiceButton
            label="Approve"
            cap={capOf('approve')}
            tone="good"
            {...choiceProps('approve')}
          />
          {REASONS_BY_KIND[kind].map((reason, index) => (
            <ChoiceButton
              key={reason}
              label={REASON_LABELS[reason]}
              cap={String(index + 1)}
              tone="danger"
              {...choiceProps(reason)}
            />
          ))}
          <ChoiceButton label="Void" cap={capOf('void')} tone="caution" {...choiceProps('void')} />
        </View>
      </Field>
      <TextField
        ref={noteField}
        label="Note to the lifter"
        placeholder={hinting ? `Press ${capOf('note')} to type` : 'Sent with a rejection'}
        value={note}
        error={fault?.field === 'note' ? fault.message : undefined}
        hint={choice === 'approve' && note ? 'An approval carries no note.' : undefined}
        enterKeyHint="done"
        // The web input's own blur comes a tick later, and would swallow a quick second Enter.
        onSubmitEditing={() => noteField.current?.blur()}
        onChangeText={(typed) => editDraft(id, { note: typed })}
        onKeyPress={({ nativeEvent }) => {
          if (nativeEvent.key === 'Escape') noteField.current?.blur();
        }}
        suffix={
          <Chip
            icon="image"
            label={frame ? `Frame ${frame.number}` : 'Attach frame'}
            selected={frame !== null}
            onPress={frame ? () => editDraft(id, { frame: null }) : verdict.toggleFrame}
            style={styles.frame}
          />
        }
      />
    </Column>
  );
}

function confirmLabel(choice: Choice | null): string {
  if (isRejection(choice)) return `Reject: ${REASON_LABELS[choice].toLowerCase()}`;
  if (choice === 'void') return 'Void and return the try';
  return choice === 'approve' ? 'Confirm approval' : 'Choose a verdict';
}

export function ConfirmButton({ verdict }: { verdict: VerdictControls }): ReactNode {
  const { choice } = useDraft(verdict.item.id);
  const hint = useKeyHints() && choice ? ` (${capOf('confirm')})` : '';
  return (
    <Button
      label={confirmLabel(choice) + hint}
      variant={choice === 'approve' ? 'good' : isRejection(choice) ? 'danger' : 'secondary'}
      size="large"
      disabled={!choice || !verdict.canGive}
      onPress={verdict.confirm}
    />
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  choice: { flexGrow: 1, flexBasis: '30%' },
  frame: { marginRight: -space.sm },
});
