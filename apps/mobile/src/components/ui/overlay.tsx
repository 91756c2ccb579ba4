import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { useOverlayStyles } from './overlay.styles';
import type { OverlayProps } from './overlay.types';

/** A raised panel over a scrim. Back or a tap outside closes it. */
export function Overlay({ anchor, onClose, style, children }: OverlayProps): ReactNode {
  const styles = useOverlayStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <View style={[styles.scrim, styles[anchor]]}>
        <Pressable accessible={false} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View onAccessibilityEscape={onClose} style={[styles.panel, style]}>
          {children}
        </View>
      </View>
    </Modal>
  );
}
