import { useMutation } from '@tanstack/react-query';
import { ROLES, type Role, type Session } from '@vpr/shared/accounts';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { api, beginSession, errorMessage } from '@/api';
import { Button, Column, Notice, Row, Text } from '@/components/ui';
import { useServerConfig } from '../config';

/** Local mode's way in, as one of its sample people. */
export function SampleSignIn(): ReactNode {
  const config = useServerConfig();
  const enter = useMutation({
    mutationFn: (as: Role) => api.post<Session>('/auth/sample', { as }, { anonymous: true }),
    onSuccess: (session) => beginSession(session),
  });
  if (!config?.hasSamples) return null;

  return (
    <Column gap="sm">
      <Text variant="small" color="faint" center>
        Or look around with sample data
      </Text>
      <Row wrap>
        {ROLES.map((role) => (
          <Button
            key={role}
            label={`Try as a ${role}`}
            variant="outline"
            busy={enter.isPending && enter.variables === role}
            onPress={() => enter.mutate(role)}
            style={styles.half}
          />
        ))}
      </Row>
      {enter.error && <Notice tone="danger" message={errorMessage(enter.error)} />}
    </Column>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, flexBasis: 140 } });
