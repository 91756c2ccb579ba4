import { TRAINING_LIMITS, bodyweightKgSchema } from '@vpr/shared/training';
import { formatWeight, fromKg, readTypedWeight, toKg } from '@vpr/shared/weights';
import { useState, type ReactNode } from 'react';
import { Button, ListRow, Notice, Sheet, TextField } from '@/components/ui';
import { attempt, useLedger, useLog, useUnit } from './log-context';
import { bodyweightIn } from './log/ledger';

/** Asks for a bodyweight, for as long as the log has none. */
export function BodyweightPrompt(): ReactNode {
  const known = useLedger(bodyweightIn) !== null;
  const [asking, setAsking] = useState(false);
  if (known) return null;
  return (
    <>
      <Notice
        icon="scale-outline"
        message="Add your bodyweight for pound-for-pound PRs and trends."
        action={{ label: 'Add bodyweight', onPress: () => setAsking(true) }}
      />
      {asking && <BodyweightSheet onClose={() => setAsking(false)} />}
    </>
  );
}

/** The bodyweight that new sets get. It can be changed until a weigh-in is verified. */
export function BodyweightRow(): ReactNode {
  const unit = useUnit();
  const bodyweightKg = useLedger(bodyweightIn);
  const verified = useLedger((state) => state.lifter.verifiedBodyweightKg !== null);
  const [asking, setAsking] = useState(false);
  return (
    <>
      <ListRow
        icon="scale-outline"
        title="Bodyweight"
        subtitle={verified ? 'From your latest verified weigh-in' : 'For pound-for-pound figures'}
        value={bodyweightKg === null ? 'Not set' : formatWeight(bodyweightKg, unit)}
        onPress={verified ? undefined : () => setAsking(true)}
      />
      {asking && <BodyweightSheet onClose={() => setAsking(false)} />}
    </>
  );
}

function BodyweightSheet({ onClose }: { onClose: () => void }): ReactNode {
  const log = useLog();
  const unit = useUnit();
  const current = useLedger(bodyweightIn);
  const [text, setText] = useState(current === null ? '' : String(fromKg(current, unit)));
  const [error, setError] = useState<string>();

  const save = (): void => {
    const { data: bodyweightKg } = bodyweightKgSchema.safeParse(
      toKg(readTypedWeight(text, unit) ?? 0, unit),
    );
    if (bodyweightKg === undefined) {
      const { min, max } = TRAINING_LIMITS.bodyweightKg;
      const [least, most] = [Math.ceil(fromKg(min, unit)), Math.floor(fromKg(max, unit))];
      return setError(`Enter a bodyweight from ${least} to ${most} ${unit}.`);
    }
    attempt(log.setPreferences({ bodyweightKg }).then(onClose));
  };

  return (
    <Sheet
      open
      onClose={onClose}
      title="Bodyweight"
      footer={<Button label="Save" onPress={save} />}
    >
      <TextField
        autoFocus
        label={`Bodyweight in ${unit}`}
        hint="Only the log uses it. Your score needs a verified weigh-in."
        inputMode="decimal"
        suffix={unit}
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={save}
      />
    </Sheet>
  );
}
