import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

const GLIDES: object = { dataSet: { glide: '' } };

/** The theme's stylesheet does the easing, which keeps Reanimated out of the first bundle. */
export function GlidingView(props: ViewProps): ReactNode {
  return <View {...GLIDES} {...props} />;
}
