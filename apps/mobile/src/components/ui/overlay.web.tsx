import { useEffect, useState, type MouseEvent, type ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { useOverlayStyles } from './overlay.styles';
import type { OverlayProps } from './overlay.types';

const RISES: object = { dataSet: { rise: '' } };

// React carries a click out of a portal and up to any row that holds the overlay.
const keepInside = (event: MouseEvent): void => event.stopPropagation();

/** A raised panel over a scrim. It holds the focus; Escape or a click outside closes it. */
export function Overlay({ label, anchor, onClose, style, children }: OverlayProps): ReactNode {
  const styles = useOverlayStyles();

  // Noted while rendering: Modal looks only after an `autoFocus` field has taken the focus.
  const [opener] = useState(() => document.activeElement);
  useEffect(
    () => () => {
      if (opener instanceof HTMLElement && document.activeElement === document.body)
        opener.focus({ preventScroll: true });
    },
    [opener],
  );

  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      <div onClick={keepInside} style={{ display: 'contents' }}>
        <View style={[styles.scrim, styles[anchor]]}>
          <div onClick={onClose} style={{ position: 'absolute', inset: 0 }} />
          <View {...RISES} style={[styles.panel, style]}>
            {children}
          </View>
        </View>
      </div>
    </Modal>
  );
}
