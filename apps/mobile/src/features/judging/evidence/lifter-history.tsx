import { nameClaim, type Case } from '@vpr/shared/judging';
import { formatWeight } from '@vpr/shared/weights';
import { format } from 'date-fns';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DecisionLights } from '@/components/decision-lights';
import { Card, Chip, Column, Row, Text } from '@/components/ui';
import { KeyHint } from '../keys/key-cap';
import { capOf } from '../keys/shortcuts';
import { toggleComparing, usePreferences } from '../preferences';
import { nameVerdict } from '../wording';

interface LifterHistoryProps {
  item: Case;
  onCompare: () => void;
}

export function LifterHistory({ item, onCompare }: LifterHistoryProps): ReactNode {
  const { lifter, weighIn, earlier } = item;
  const comparing = usePreferences((preferences) => preferences.comparing);
  return (
    <Card>
      <View>
        <Text heading={2} variant="strong">
          {lifter.displayName}
        </Text>
        <Text variant="small" color="muted">
          @{lifter.handle} · {lifter.sexCategory} · {lifter.country}
        </Text>
      </View>
      {weighIn ? (
        <Row spread>
          <Chip
            icon="people"
            label={`Compare with the ${formatWeight(weighIn.kg, 'kg')} weigh-in`}
            selected={comparing}
            onPress={() => {
              toggleComparing();
              onCompare();
            }}
          />
          <KeyHint cap={capOf('weighIn')} />
        </Row>
      ) : (
        <Text variant="small" color="faint">
          No current weigh-in to compare with.
        </Text>
      )}
      {earlier.length === 0 && (
        <Text variant="small" color="faint">
          No earlier verdicts.
        </Text>
      )}
      {earlier.map(({ id, state, rejectReason, decidedAt, ...claim }) => (
        <Row key={id} accessible gap="md">
          <DecisionLights verdict={state === 'approved' ? 'good' : 'no-lift'} lamps={1} size={14} />
          <Column grow gap="xs">
            <Text variant="small">
              {nameClaim(claim)}
              {rejectReason && ` · ${nameVerdict({ verdict: 'reject', reason: rejectReason })}`}
            </Text>
          </Column>
          <Text variant="small" color="faint">
            {format(decidedAt, 'd MMM')}
          </Text>
        </Row>
      ))}
    </Card>
  );
}
