import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Icon, Row, Text } from '@/components/ui';

export function RuleList({ rules }: { rules: readonly string[] }): ReactNode {
  return (
    <Column role="list" gap="sm">
      {rules.map((rule) => (
        <Row key={rule} role="listitem" style={styles.rule}>
          <Icon name="checkmark" color="accent" />
          <Text style={styles.words}>{rule}</Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  rule: { alignItems: 'flex-start' },
  words: { flex: 1 },
});
