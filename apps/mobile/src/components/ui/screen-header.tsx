import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePageTitle } from '@/platform/page-title';
import { space } from '@/theme';
import { IconButton } from './button';
import { Text } from './text';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Adds a back button. An address says where it leads when there is no history, as after a link. */
  back?: Href | (() => void);
  actions?: ReactNode;
}

export function goBack(fallback: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

export function ScreenHeader({ title, subtitle, back, actions }: ScreenHeaderProps): ReactNode {
  usePageTitle(title);
  return (
    <View style={styles.header}>
      {back && (
        <IconButton
          icon="chevron-back"
          label="Back"
          onPress={typeof back === 'function' ? back : () => goBack(back)}
          style={styles.back}
        />
      )}
      <View style={styles.words}>
        <Text heading={1} variant={back ? 'heading' : 'title'} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" color="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 64,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  back: { marginLeft: -space.md, marginRight: -space.xs },
  words: { flex: 1 },
});
