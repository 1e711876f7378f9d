import { Gantari_400Regular } from '@expo-google-fonts/gantari/400Regular';
import { Gantari_500Medium } from '@expo-google-fonts/gantari/500Medium';
import { Gantari_600SemiBold } from '@expo-google-fonts/gantari/600SemiBold';
import { Gantari_700Bold } from '@expo-google-fonts/gantari/700Bold';
import { Asset } from 'expo-asset';

import { FONT_FAMILY } from '@/constants/typography';

const FONT_ASSETS = {
  400: Gantari_400Regular,
  500: Gantari_500Medium,
  600: Gantari_600SemiBold,
  700: Gantari_700Bold,
};

/** A phone build embeds these files through the expo-font config plugin. */
export function loadFonts(): void {
  for (const [weight, asset] of Object.entries(FONT_ASSETS)) {
    const font = new FontFace(FONT_FAMILY, `url("${Asset.fromModule(asset).uri}")`, { weight });
    document.fonts.add(font);
    void font.load();
  }
}
