// Each weight has its own import: the package's index would bundle all eighteen.
import { Archivo_400Regular } from '@expo-google-fonts/archivo/400Regular';
import { Archivo_500Medium } from '@expo-google-fonts/archivo/500Medium';
import { Archivo_600SemiBold } from '@expo-google-fonts/archivo/600SemiBold';
import { Archivo_700Bold } from '@expo-google-fonts/archivo/700Bold';

import { fontFamilies } from './tokens';

export const FONT_ASSETS = {
  [fontFamilies.regular]: Archivo_400Regular,
  [fontFamilies.medium]: Archivo_500Medium,
  [fontFamilies.semiBold]: Archivo_600SemiBold,
  [fontFamilies.bold]: Archivo_700Bold,
};
