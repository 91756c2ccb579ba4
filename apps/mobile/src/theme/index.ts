export { useBreakpoints, usePalette, useReducedMotion, useScheme } from './context';
export { useFontsReady } from './fonts';
export { makeStyles } from './make-styles';
export * from './palette';
export * from './scale';
export { AlwaysDark, ThemeProvider } from './theme-provider';
export * from './typography';
