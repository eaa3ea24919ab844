import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';

import { fontFamilies } from '@/theme';

/** Returns true once loading has ended. After a load error, text uses the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    ...Ionicons.font,
    [fontFamilies.display]: require('@assets/fonts/BarlowCondensed_500Medium.ttf'),
    [fontFamilies.displayStrong]: require('@assets/fonts/BarlowCondensed_600SemiBold.ttf'),
    [fontFamilies.text]: require('@assets/fonts/Manrope_500Medium.ttf'),
    [fontFamilies.textStrong]: require('@assets/fonts/Manrope_700Bold.ttf'),
  });
  return isLoaded || error !== null;
}
