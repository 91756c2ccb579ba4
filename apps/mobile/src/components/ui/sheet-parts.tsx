import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { IconButton } from './button';
import { Text } from './text';

export interface SheetFrameProps {
  open: boolean;
  onClose: () => void;
  title: string;
  /** Stays in place under the content of a list; follows the content of a plain sheet. */
  footer?: ReactNode;
}

export interface SheetProps extends SheetFrameProps {
  children: ReactNode;
}

export interface ListSheetProps<Item> extends SheetFrameProps {
  items: readonly Item[];
  keyOf: (item: Item, index: number) => string;
  renderItem: (item: Item) => ReactElement;
  /** Stays in place above the list: a search field, filters. */
  header?: ReactNode;
  empty?: ReactElement;
}

export function SheetTitle({
  title,
  onClose,
}: Pick<SheetFrameProps, 'title' | 'onClose'>): ReactNode {
  return (
    <View style={styles.bar}>
      <Text heading={2} variant="heading" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      <IconButton icon="close" label="Close" color="muted" onPress={onClose} />
    </View>
  );
}

export const sheetStyles = StyleSheet.create({
  content: {
    gap: space.lg,
    paddingTop: space.xs,
    paddingHorizontal: space.lg,
    paddingBottom: space.lg,
  },
  pinned: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.sm },
});

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingVertical: space.xs,
  },
  title: { flex: 1 },
});
