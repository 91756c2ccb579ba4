import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { radius, space } from '@/theme';
import { Button } from './button';
import { useDialogQueue } from './dialog-queue';
import { Overlay } from './overlay';
import { Text } from './text';

export function DialogHost(): ReactNode {
  const asked = useDialogQueue((queue) => queue[0]);
  if (!asked) return null;

  const { id, title, message, confirmLabel, cancelLabel = 'Cancel', destructive, answer } = asked;
  return (
    <Overlay label={title} anchor="center" onClose={() => answer(false)} style={styles.dialog}>
      <ScrollView key={id} contentContainerStyle={styles.content}>
        <Text heading={2} variant="heading">
          {title}
        </Text>
        {message ? <Text color="muted">{message}</Text> : null}
        <View style={styles.buttons}>
          {cancelLabel !== null && (
            <Button
              label={cancelLabel}
              variant="secondary"
              onPress={() => answer(false)}
              style={styles.button}
            />
          )}
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            onPress={() => answer(true)}
            style={styles.button}
          />
        </View>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: { maxWidth: 400, maxHeight: '90%', borderRadius: radius.sheet },
  content: { gap: space.sm, padding: space.xl },
  // Labels too long to share a line stack, with Cancel last.
  buttons: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: space.sm, marginTop: space.md },
  button: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
});
