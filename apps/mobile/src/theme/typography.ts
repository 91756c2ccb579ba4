import { Platform, type TextStyle } from 'react-native';

// A browser shows text before the font arrives, and Figtree covers only Latin scripts.
const fallback = Platform.OS === 'web' ? ', system-ui, sans-serif' : '';

/** One family a weight: on Android, `fontWeight` drops a font that was loaded at run time. */
export const faces = {
  medium: `Figtree_500Medium${fallback}`,
  bold: `Figtree_700Bold${fallback}`,
  heavy: `Figtree_800ExtraBold${fallback}`,
} as const;

export const typeScale = {
  hero: { fontFamily: faces.heavy, fontSize: 56, lineHeight: 62, letterSpacing: -1.4 },
  display: { fontFamily: faces.heavy, fontSize: 32, lineHeight: 38, letterSpacing: -0.6 },
  title: { fontFamily: faces.heavy, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  heading: { fontFamily: faces.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  subheading: { fontFamily: faces.bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.1 },
  strong: { fontFamily: faces.bold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: faces.medium, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: faces.bold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: faces.medium, fontSize: 13, lineHeight: 18 },
  fine: { fontFamily: faces.medium, fontSize: 11, lineHeight: 15 },
  overline: {
    fontFamily: faces.bold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typeScale;
