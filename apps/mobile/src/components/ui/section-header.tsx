import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { Button } from './button';
import type { Action } from './states';
import { Text } from './text';

export function SectionHeader({ title, action }: { title: string; action?: Action }): ReactNode {
  return (
    <View style={styles.header}>
      <Text heading={2} variant="overline" color="muted" style={styles.title}>
        {title}
      </Text>
      {action && <Button {...action} variant="plain" size="small" style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: space.sm,
    marginBottom: -space.xs,
  },
  title: { flex: 1 },
  // The target keeps its full size without making the header taller.
  action: { marginVertical: -14, marginRight: -space.md },
});
