import {
  claimFault,
  countedKg,
  lengthLimitsSeconds,
  RULES_BY_KIND,
  type Claim,
} from '@vpr/shared/submissions';
import { readTypedWeight, toKg } from '@vpr/shared/weights';
import { useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { Card, Column, Notice, SectionHeader } from '@/components/ui';
import { useMe } from '@/features/account/me';
import { RuleList } from '@/features/rules/rule-list';
import { FilmingScreen } from './filming-screen';
import { PassPreview } from './pass-preview';
import { WeightField } from './weight-field';

const kind = 'bodyweight';
const { min, max } = lengthLimitsSeconds(kind);

export function WeighInScreen(): ReactNode {
  const { user, records } = useMe();
  const [text, setText] = useState('');
  const [unit, setUnit] = useState(user.unit);
  const [showsFault, setShowsFault] = useState(false);
  const weightInput = useRef<TextInput>(null);

  const typed = readTypedWeight(text, unit);
  const claimedKg = countedKg({ kind, claimedKg: toKg(typed ?? 0, unit) });
  const fault =
    typed === null
      ? 'Enter what the scale shows, such as 82.5.'
      : claimFault({ kind, claimedKg }, unit)?.message;

  function readClaim(): Claim | null {
    if (!fault) return { kind, claimedKg };
    setShowsFault(true);
    weightInput.current?.focus();
    return null;
  }

  return (
    <FilmingScreen title="Weigh-in" kind={kind} readClaim={readClaim}>
      <Card>
        <WeightField
          label="Bodyweight"
          text={text}
          onChangeText={setText}
          unit={unit}
          onChangeUnit={setUnit}
          error={showsFault ? fault : undefined}
          onBlur={() => setShowsFault(showsFault || text !== '')}
          inputRef={weightInput}
        />
      </Card>
      <Column gap="sm">
        <SectionHeader title={`One take, ${min} to ${max} seconds`} />
        <Card>
          <RuleList rules={RULES_BY_KIND[kind]} />
        </Card>
      </Column>
      {!fault && <PassPreview kind={kind} kg={claimedKg} />}
      {!records.bodyweight && (
        <Notice
          icon="eye"
          title="Your bodyweight can be worked out"
          message="It is never listed, but your score and your total together reveal it. Only you and the judges see the video, and it is not saved to your photos."
        />
      )}
    </FilmingScreen>
  );
}
