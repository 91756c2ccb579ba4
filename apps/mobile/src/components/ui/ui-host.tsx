import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { DialogHost } from './dialog-host';
import { ToastHost } from './toast';

/** Where sheets, dialogs and toasts are drawn. Sheets see only the contexts above this. */
export function UiHost({ children }: { children: ReactNode }): ReactNode {
  return (
    <GestureHandlerRootView>
      <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
      <DialogHost />
      <ToastHost />
    </GestureHandlerRootView>
  );
}
