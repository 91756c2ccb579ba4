import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Field, Row, Sheet } from '@/components/ui';
import { useDraft } from './drafts';
import { useVerdict, type VerdictContext } from './use-verdict';
import { ConfirmButton, VerdictForm } from './verdict-form';

/** At a desk, every verdict is in view. */
export function VerdictPanel(context: VerdictContext): ReactNode {
  const verdict = useVerdict(context);
  return (
    <Card>
      <VerdictForm verdict={verdict} />
      <ConfirmButton verdict={verdict} />
    </Card>
  );
}

/** On a phone, approval is under the thumb and the rest is in a sheet. */
export function VerdictFooter(context: VerdictContext): ReactNode {
  const [detailing, setDetailing] = useState(false);
  const verdict = useVerdict({
    ...context,
    onGiven() {
      setDetailing(false);
      context.onGiven();
    },
  });
  const { choice, fault } = useDraft(context.item.id);

  return (
    <Field error={detailing ? undefined : fault?.message}>
      <Row>
        <Button
          label={choice ? 'Change' : 'Reject…'}
          variant={choice ? 'secondary' : 'danger'}
          size="large"
          onPress={() => setDetailing(true)}
        />
        <View style={styles.main}>
          {choice ? (
            <ConfirmButton verdict={verdict} />
          ) : (
            <Button
              label="Approve"
              variant="secondary"
              icon="checkmark"
              size="large"
              disabled={!verdict.canGive}
              onPress={() => verdict.choose('approve')}
            />
          )}
        </View>
      </Row>
      <Sheet
        open={detailing}
        onClose={() => setDetailing(false)}
        title="Verdict"
        footer={<ConfirmButton verdict={verdict} />}
      >
        <VerdictForm verdict={verdict} />
      </Sheet>
    </Field>
  );
}

const styles = StyleSheet.create({ main: { flex: 1 } });
