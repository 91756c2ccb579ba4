import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface OverlayProps {
  label: string;
  anchor: 'center' | 'bottom';
  onClose: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}
