import {
  BottomSheetBackdrop,
  BottomSheetFlatList,
  BottomSheetModal,
  BottomSheetScrollView,
  BottomSheetTextInput,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ComponentType,
  type ReactNode,
} from 'react';
import { BackHandler, View, type ListRenderItemInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, maxWidths, radius, useBreakpoints } from '@/theme';
import { InputElementContext, type InputProps } from './input';
import { sheetStyles, SheetTitle, type ListSheetProps, type SheetProps } from './sheet-parts';

const TALL = ['92%'];

/** As tall as its content, which scrolls if it must. */
export function Sheet({ open, onClose, title, footer, children }: SheetProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <SlidingPanel open={open} onClose={onClose}>
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: bottom }}
      >
        <SheetTitle title={title} onClose={onClose} />
        <View style={sheetStyles.content}>
          {children}
          {footer}
        </View>
      </BottomSheetScrollView>
    </SlidingPanel>
  );
}

/** A tall sheet around a list of any length. */
export function ListSheet<Item>({
  open,
  onClose,
  title,
  items,
  keyOf,
  renderItem,
  header,
  empty,
  footer,
}: ListSheetProps<Item>): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <SlidingPanel open={open} onClose={onClose} tall>
      <SheetTitle title={title} onClose={onClose} />
      {header ? <View style={sheetStyles.pinned}>{header}</View> : null}
      <BottomSheetFlatList
        data={items}
        keyExtractor={keyOf}
        renderItem={({ item }: ListRenderItemInfo<Item>) => renderItem(item)}
        ListEmptyComponent={empty}
        keyboardShouldPersistTaps="handled"
      />
      <View style={[sheetStyles.pinned, { marginBottom: bottom }]}>{footer}</View>
    </SlidingPanel>
  );
}

interface SlidingPanelProps extends Pick<SheetProps, 'open' | 'onClose' | 'children'> {
  tall?: boolean;
}

function SlidingPanel({ open, onClose, tall, children }: SlidingPanelProps): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { wide } = useBreakpoints();
  const modal = useRef<BottomSheetModal>(null);
  const requestClose = useEffectEvent(onClose);

  const presented = useRef(false);
  // A swipe closes the sheet before its owner is asked. If the owner keeps it open, it comes back.
  const [swipes, setSwipes] = useState(0);

  useEffect(() => {
    // The library ignores the next `present` after being told to dismiss a sheet that has gone.
    if (open === presented.current) return;
    presented.current = open;
    if (open) modal.current?.present();
    else modal.current?.dismiss();
  }, [open, swipes]);

  useEffect(() => {
    if (!open) return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => back.remove();
  }, [open]);

  const noteDismissal = (): void => {
    if (!presented.current) return;
    presented.current = false;
    setSwipes((count) => count + 1);
    onClose();
  };

  return (
    <BottomSheetModal
      ref={modal}
      // Left accessible, the sheet would be one element to VoiceOver and hide its controls.
      accessible={false}
      stackBehavior="push"
      snapPoints={tall ? TALL : undefined}
      enableDynamicSizing={!tall}
      topInset={top}
      keyboardBehavior={tall ? 'extend' : 'interactive'}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      containerStyle={wide && styles.capped}
      backgroundStyle={styles.panel}
      handleIndicatorStyle={styles.handle}
      onDismiss={noteDismissal}
    >
      <InputElementContext value={BottomSheetTextInput as ComponentType<InputProps>}>
        {children}
      </InputElementContext>
    </BottomSheetModal>
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[props.style, styles.scrim]}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  capped: { maxWidth: maxWidths.form, marginHorizontal: 'auto' },
  panel: { borderRadius: radius.sheet, backgroundColor: colors.raised },
  handle: { width: 36, backgroundColor: colors.lineStrong },
  scrim: { backgroundColor: colors.scrim },
}));
