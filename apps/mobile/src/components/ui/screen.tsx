import { createContext, use, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, maxWidths, space, useBreakpoints, usePalette, type MaxWidth } from '@/theme';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';

/** What every screen shows above its header, such as the offline banner. */
export const ScreenBannerContext = createContext<ReactNode>(null);

interface ScreenProps extends Partial<ScreenHeaderProps> {
  width?: MaxWidth;
  /** `false` gives the children the whole height and no gutters, for a list that scrolls itself. */
  scroll?: boolean;
  /** Stays in place under the header. */
  banner?: ReactNode;
  /** Stays in place at the foot, above the keyboard. */
  footer?: ReactNode;
  /** Pull to refresh. The spinner shows until the promise settles. */
  onRefresh?: () => Promise<unknown>;
  testID?: string;
  children: ReactNode;
}

export function Screen({
  title,
  width = 'list',
  scroll = true,
  banner,
  footer,
  onRefresh,
  testID,
  children,
  ...header
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { wide } = useBreakpoints();
  const [scrolled, setScrolled] = useState(false);
  const column = [styles.column, { maxWidth: maxWidths[width] }];

  return (
    <KeyboardAvoidingView
      role="main"
      testID={testID}
      behavior="padding"
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: wide ? 0 : insets.left, paddingRight: insets.right },
      ]}
    >
      {use(ScreenBannerContext)}
      <View style={[styles.top, wide && styles.topWide, scrolled && styles.ruled]}>
        <View style={column}>
          {title !== undefined && <ScreenHeader title={title} {...header} />}
          {banner}
        </View>
      </View>
      {scroll ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={100}
          onScroll={(event) => setScrolled(event.nativeEvent.contentOffset.y > 0)}
          refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
          style={styles.scroller}
          contentContainerStyle={[
            column,
            styles.content,
            { paddingBottom: space.xxl + (footer ? 0 : insets.bottom) },
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[column, styles.fill]}>{children}</View>
      )}
      {footer ? (
        <View style={styles.bottom}>
          <View
            style={[column, styles.footer, { paddingBottom: Math.max(insets.bottom, space.md) }]}
          >
            {footer}
          </View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

/** For a `refreshControl` prop. Android and the web hand it the list to wrap, hence the rest. */
export function PullToRefresh({
  onRefresh,
  ...rest
}: {
  onRefresh: () => Promise<unknown>;
}): ReactNode {
  const colors = usePalette();
  const [refreshing, setRefreshing] = useState(false);
  const stop = (): void => setRefreshing(false);
  return (
    <RefreshControl
      {...rest}
      refreshing={refreshing}
      tintColor={colors.faint}
      colors={[colors.accent]}
      progressBackgroundColor={colors.raised}
      onRefresh={() => {
        setRefreshing(true);
        onRefresh().then(stop, stop);
      }}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  column: { width: '100%', alignSelf: 'center' },
  top: { borderBottomWidth: StyleSheet.hairlineWidth, borderColor: 'transparent' },
  topWide: { paddingTop: space.md },
  ruled: { borderColor: colors.line },
  scroller: { outlineOffset: -2 },
  content: { flexGrow: 1, gap: space.lg, paddingTop: space.sm, paddingHorizontal: space.lg },
  fill: { flex: 1 },
  bottom: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.line },
  footer: { gap: space.sm, paddingTop: space.md, paddingHorizontal: space.lg },
}));
