import {
  EQUIPMENT_RULES,
  KIND_LABELS,
  LIFTS,
  RULES_BY_KIND,
  RULES_FOR_EVERY_LIFT,
  type Claim,
} from '@vpr/shared/submissions';
import { router, useLocalSearchParams } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { Card, Column, Divider, SectionHeader, Segmented } from '@/components/ui';
import { useMe } from '@/features/account/me';
import { FramingGuide } from '@/features/rules/framing-guide';
import { RuleList } from '@/features/rules/rule-list';
import { FilmingScreen } from './filming-screen';
import { LoadBuilder } from './load/load-builder';
import { emptyDraft, readDraft } from './load/load-draft';
import { PassPreview } from './pass-preview';

const LIFT_CHOICES = LIFTS.map((lift) => ({ value: lift, label: KIND_LABELS[lift] }));

export function RecordScreen(): ReactNode {
  const { lift } = useLocalSearchParams<{ lift?: string }>();
  const kind = LIFTS.find((known) => known === lift?.toLowerCase()) ?? 'squat';
  const { unit } = useMe().user;
  const [draft, setDraft] = useState(() => emptyDraft(unit));
  const [showsFault, setShowsFault] = useState(false);
  const weightInput = useRef<TextInput>(null);
  const { claimedKg, fault } = readDraft(draft, kind);

  function readClaim(): Claim | null {
    if (claimedKg !== undefined) return { kind, claimedKg, plates: draft.load };
    setShowsFault(true);
    weightInput.current?.focus();
    return null;
  }

  return (
    <FilmingScreen title="Record PR" kind={kind} readClaim={readClaim}>
      <Segmented
        label="Lift"
        options={LIFT_CHOICES}
        value={kind}
        onChange={(chosen) => router.setParams({ lift: chosen })}
      />
      <LoadBuilder
        draft={draft}
        onChange={setDraft}
        error={showsFault ? fault : undefined}
        onBlur={() => setShowsFault(showsFault || draft.text !== '')}
        inputRef={weightInput}
      />
      {claimedKg !== undefined && <PassPreview kind={kind} kg={claimedKg} />}
      <Column gap="sm">
        <SectionHeader title="Equipment check" />
        <Card>
          <RuleList rules={EQUIPMENT_RULES[kind]} />
        </Card>
      </Column>
      <Column gap="sm">
        <SectionHeader title="What the judge looks for" />
        <Card>
          <Column gap="lg">
            <RuleList rules={[...RULES_BY_KIND[kind], ...RULES_FOR_EVERY_LIFT]} />
            <Divider />
            <FramingGuide />
          </Column>
        </Card>
      </Column>
    </FilmingScreen>
  );
}
