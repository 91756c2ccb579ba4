import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { Platform } from 'react-native';

const FONTS = { Figtree_500Medium, Figtree_700Bold, Figtree_800ExtraBold, ...Ionicons.font };

/** Loads the typeface and the icons, and says whether screens may be drawn yet. */
export function useFontsReady(): boolean {
  const [loaded, error] = useFonts(FONTS);
  // A browser redraws text when its font arrives; a phone does not.
  return Platform.OS === 'web' || loaded || error !== null;
}
