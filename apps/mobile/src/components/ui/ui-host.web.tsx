import type { ReactNode } from 'react';
import { DialogHost } from './dialog-host';
import { ToastHost } from './toast';

export function UiHost({ children }: { children: ReactNode }): ReactNode {
  return (
    <>
      {children}
      <DialogHost />
      <ToastHost />
    </>
  );
}
