import type { ViewProps } from 'react-native';

export interface TouchableProps extends ViewProps {
  onPress: () => void;
  /** In a browser, the context menu's gesture. */
  onLongPress?: () => void;
  disabled?: boolean;
  /** `shrink` suits filled controls, `highlight` rows, and `fade` whatever has no ground. */
  feedback?: 'shrink' | 'highlight' | 'fade' | 'none';
}
