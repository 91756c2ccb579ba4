import type { ReactNode } from 'react';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { radius, space, useBreakpoints } from '@/theme';
import { Overlay } from './overlay';
import { sheetStyles, SheetTitle, type ListSheetProps, type SheetProps } from './sheet-parts';

/** A prop that FlatList has and its TypeScript types lack. */
const SKIPS_UNCHANGED_ROWS: object = { strictMode: true };

export function Sheet({ children, ...frame }: SheetProps): ReactNode {
  return (
    <Panel {...frame}>
      <ScrollView contentContainerStyle={sheetStyles.content}>{children}</ScrollView>
    </Panel>
  );
}

export function ListSheet<Item>({
  items,
  keyOf,
  renderItem,
  header,
  empty,
  ...frame
}: ListSheetProps<Item>): ReactNode {
  return (
    <Panel {...frame} tall>
      {header ? <View style={sheetStyles.pinned}>{header}</View> : null}
      <FlatList
        data={items}
        keyExtractor={keyOf}
        renderItem={({ item }) => renderItem(item)}
        ListEmptyComponent={empty}
        initialNumToRender={14}
        windowSize={2}
        {...SKIPS_UNCHANGED_ROWS}
      />
    </Panel>
  );
}

function Panel({
  open,
  onClose,
  title,
  footer,
  tall,
  children,
}: SheetProps & { tall?: boolean }): ReactNode {
  const { wide } = useBreakpoints();
  if (!open) return null;
  return (
    <Overlay
      label={title}
      onClose={onClose}
      anchor={wide ? 'center' : 'bottom'}
      style={[
        styles.panel,
        wide ? styles.floating : styles.docked,
        tall && (wide ? styles.tallFloating : styles.tallDocked),
      ]}
    >
      <SheetTitle title={title} onClose={onClose} />
      {children}
      {footer ? <View style={[sheetStyles.pinned, styles.footer]}>{footer}</View> : null}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  panel: { maxHeight: '92%', paddingTop: space.sm, overflow: 'hidden' },
  floating: { maxWidth: 480, borderRadius: radius.sheet },
  docked: { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  tallFloating: { height: 680 },
  tallDocked: { height: '92%' },
  footer: { paddingBottom: space.lg },
});
