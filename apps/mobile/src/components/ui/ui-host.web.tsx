import type { ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { DialogHost } from './dialog-host';
import { ToastHost } from './toast';

/** One step above the layer on which react-native-web draws a modal. */
const OVER_MODALS = { position: 'fixed', inset: '0 0 auto', zIndex: 10_000 } as const;

export function UiHost({ children }: { children: ReactNode }): ReactNode {
  return (
    <>
      {children}
      <DialogHost />
      {createPortal(
        <div style={OVER_MODALS}>
          <ToastHost />
        </div>,
        document.body,
      )}
    </>
  );
}
