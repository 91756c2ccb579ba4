import { StyleSheet } from 'react-native';
import { useScheme } from './context';
import { palettes, type Palette, type Scheme } from './palette';

/** Returns a hook for a stylesheet that depends on colour. It is built once a scheme, on first use. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (colors: Palette) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  const sheetFor = (scheme: Scheme): Styles =>
    (sheets[scheme] ??= StyleSheet.create(describe(palettes[scheme])));

  return function useStyles() {
    return sheetFor(useScheme());
  };
}
