// Each file is named, because a font package's index would bundle all its weights.
import montserratMedium from '@expo-google-fonts/montserrat/500Medium/Montserrat_500Medium.ttf';
import montserratBold from '@expo-google-fonts/montserrat/700Bold/Montserrat_700Bold.ttf';
import spaceMono from '@expo-google-fonts/space-mono/400Regular/SpaceMono_400Regular.ttf';
import { FONTS } from './theme';

export const FONT_FILES = { [FONTS.regular]: montserratMedium, [FONTS.bold]: montserratBold, [FONTS.mono]: spaceMono };
