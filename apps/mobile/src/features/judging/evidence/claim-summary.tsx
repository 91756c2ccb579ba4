import type { Case } from '@vpr/shared/judging';
import { KIND_LABELS } from '@vpr/shared/submissions';
import { formatWeight, fromKg } from '@vpr/shared/weights';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Barbell, PlateList } from '@/components/barbell';
import { Card, Figure, Row, Text } from '@/components/ui';
import { TargetTags } from '../queue/target-tags';

export function ClaimSummary({ item }: { item: Case }): ReactNode {
  return (
    <Card>
      <View>
        <Row spread>
          <Text heading={2} variant="overline" color="accent">
            {KIND_LABELS[item.kind]}
          </Text>
          <TargetTags item={item} />
        </Row>
        <Row spread>
          <Figure variant="display" value={fromKg(item.claimedKg, 'kg')} unit="kg" />
          <Text variant="subheading" color="muted" tabular>
            {formatWeight(item.claimedKg, 'lb')}
          </Text>
        </Row>
      </View>
      {item.plates && <Barbell load={item.plates} />}
      {item.plates && <PlateList load={item.plates} />}
    </Card>
  );
}
