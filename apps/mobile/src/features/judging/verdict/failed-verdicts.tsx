import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Column, Row, Text } from '@/components/ui';
import { useMe } from '@/features/account/me';
import { space } from '@/theme';
import { useCommands } from '../keys/use-commands';
import { nameVerdict } from '../wording';
import { dismiss, recoverVerdicts, resend, withdraw, type OutgoingVerdict } from './outbox';
import { useOutgoing } from './use-outgoing';

/** Each verdict that the server did not take, until the judge has dealt with it. */
export function FailedVerdicts({ onOpen }: { onOpen: (id: string) => void }): ReactNode {
  const judgeId = useMe().user.id;
  const failed = useOutgoing().filter(({ status }) => status === 'failed');

  useEffect(() => void recoverVerdicts(judgeId), [judgeId]);
  useCommands({
    resend: () => failed.forEach((verdict) => void resend(verdict)),
    dismiss: () => failed[0] && dismiss(failed[0]),
  });

  function reopen(verdict: OutgoingVerdict): void {
    withdraw(verdict);
    onOpen(verdict.id);
  }

  if (failed.length === 0) return null;
  return (
    <Column gap="xs" style={styles.list}>
      {failed.map((verdict) => (
        <Card key={verdict.id} role="alert" tone="danger" style={styles.card}>
          <View style={styles.words}>
            <Text variant="strong">Not saved: {verdict.title}</Text>
            <Text variant="small" color="muted">
              {nameVerdict(verdict.decision)}. {verdict.failure}
            </Text>
          </View>
          <Row>
            <Button label="Send again" size="small" onPress={() => void resend(verdict)} />
            <Button label="Reopen" variant="outline" size="small" onPress={() => reopen(verdict)} />
            <Button label="Drop" variant="outline" size="small" onPress={() => dismiss(verdict)} />
          </Row>
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingVertical: space.sm },
  words: { flexGrow: 1, flexBasis: 260 },
});
