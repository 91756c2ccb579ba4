import {
  createContext,
  createElement,
  use,
  type ComponentType,
  type ReactNode,
  type Ref,
} from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { faces, makeStyles, usePalette, useScheme } from '@/theme';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A phone's sheet supplies its own input, which lifts the sheet above the keyboard. */
export const InputElementContext = createContext<ComponentType<InputProps>>(TextInput);

/** A themed text input with no frame or label, for fields with a layout of their own. */
export function Input({ style, ...rest }: InputProps): ReactNode {
  const styles = useStyles();
  const colors = usePalette();
  const scheme = useScheme();
  return createElement(use(InputElementContext), {
    placeholderTextColor: colors.faint,
    cursorColor: colors.accent,
    keyboardAppearance: scheme,
    maxFontSizeMultiplier: 2,
    ...rest,
    style: [styles.input, style],
  });
}

const useStyles = makeStyles((colors) => ({
  // Below 16, Safari on a phone zooms the page when the field takes focus.
  input: { minWidth: 0, fontFamily: faces.medium, fontSize: 16, color: colors.text },
}));
