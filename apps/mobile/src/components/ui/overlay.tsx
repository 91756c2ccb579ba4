import type { ReactNode } from 'react';
import {
  Modal,
  Platform,
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { makeStyles, space } from '@/theme';

export interface OverlayProps {
  label: string;
  anchor: 'center' | 'bottom';
  onClose: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A raised panel over a scrim. It holds the focus; Escape, Back or a tap outside closes it. */
export function Overlay({ label, anchor, onClose, style, children }: OverlayProps): ReactNode {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <View style={[styles.scrim, styles[anchor]]}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View onAccessibilityEscape={onClose} style={[styles.panel, style]}>
          {children}
        </View>
      </View>
    </Modal>
  );
}

const useStyles = makeStyles((colors) => ({
  scrim: { flex: 1, alignItems: 'center', backgroundColor: colors.scrim },
  center: { justifyContent: 'center', padding: space.xxl },
  bottom: { justifyContent: 'flex-end' },
  panel: { width: '100%', backgroundColor: colors.raised },
}));
