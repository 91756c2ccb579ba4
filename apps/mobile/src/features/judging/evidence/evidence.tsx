import type { Case, Flag } from '@vpr/shared/judging';
import {
  BENEFIT_OF_THE_DOUBT,
  EQUIPMENT_RULES,
  isLift,
  RULES_BY_KIND,
  RULES_FOR_EVERY_LIFT,
  type SubmissionKind,
} from '@vpr/shared/submissions';
import { format } from 'date-fns';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Column, Icon, Notice, Row, Text, type IconName } from '@/components/ui';
import { formatVideoTime } from '../wording';
import { ClaimSummary } from './claim-summary';
import { LifterHistory } from './lifter-history';

const FLAG_ICONS: Record<Flag['code'], IconName> = {
  edit_sign: 'cut',
  large_jump: 'trending-up',
  bodyweight_change: 'scale',
  top_ten: 'podium',
};

interface EvidenceProps {
  item: Case;
  /** Turns the judge's eye to the player, at a moment of the video if one is given. */
  onLook: (seconds?: number) => void;
}

export function Evidence({ item, onLook }: EvidenceProps): ReactNode {
  return (
    <Column gap="sm">
      <ClaimSummary item={item} />
      {item.flags.map(({ code, message, atSeconds }) => (
        <Notice
          key={`${message}${atSeconds}`}
          tone="caution"
          icon={FLAG_ICONS[code]}
          message={message}
          action={
            atSeconds === undefined
              ? undefined
              : {
                  label: `Show ${formatVideoTime(atSeconds)}`,
                  onPress: () => onLook(atSeconds),
                }
          }
        />
      ))}
      <Checklist kind={item.kind} />
      <LifterHistory item={item} onCompare={onLook} />
      <Capture item={item} />
    </Column>
  );
}

function Checklist({ kind }: { kind: SubmissionKind }): ReactNode {
  const rules = [
    ...RULES_BY_KIND[kind],
    ...EQUIPMENT_RULES[kind].map((rule) => `${rule}.`),
    ...(isLift(kind) ? RULES_FOR_EVERY_LIFT : []),
  ];
  return (
    <Card>
      <Text heading={2} variant="overline" color="muted">
        Checklist
      </Text>
      <Column gap="xs">
        {rules.map((rule) => (
          <Row key={rule}>
            <Icon name="ellipse" size={5} color="faint" />
            <Text variant="small" style={styles.rule}>
              {rule}
            </Text>
          </Row>
        ))}
        <Text variant="small" color="faint">
          {BENEFIT_OF_THE_DOUBT} Flags are hints, not proof.
        </Text>
      </Column>
    </Card>
  );
}

function Capture({ item }: { item: Case }): ReactNode {
  const facts = item.video?.facts;
  const lines = {
    'The app says': item.source === 'phone' ? 'Phone camera' : 'Browser camera',
    'The file says': facts && (facts.recorder ?? 'Nothing of its recorder'),
    Recorded: format(item.recordedAt, 'd MMM yyyy, HH:mm'),
    Video: facts && `${facts.width}×${facts.height}, ${facts.durationSeconds.toFixed(1)} s`,
  };
  return (
    <Card>
      <Text heading={2} variant="overline" color="muted">
        Capture
      </Text>
      <Column gap="xs">
        {Object.entries(lines).map(([label, value]) => (
          <Row key={label} spread gap="lg">
            <Text variant="small" color="muted">
              {label}
            </Text>
            <Text variant="small" style={styles.value}>
              {value ?? '–'}
            </Text>
          </Row>
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  rule: { flex: 1 },
  value: { flex: 1, textAlign: 'right' },
});
