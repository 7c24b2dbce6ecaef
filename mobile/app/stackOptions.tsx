import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { FONTS, TYPE } from '@/constants/theme';

function BackButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return <IconButton icon="chevron-left" label={t('common.back')} onPress={() => navigation.goBack()} />;
}

/** The header of every stack. */
export const stackOptions: NativeStackNavigationOptions = {
  headerTitleAlign: 'center',
  headerTitleStyle: { fontFamily: FONTS.bold, fontSize: TYPE.title.fontSize },
  headerShadowVisible: false,
  headerBackButtonDisplayMode: 'minimal',
  // The web's own back button is too small a target, and speaks only English.
  headerLeft: Platform.OS === 'web' ? ({ canGoBack }) => canGoBack && <BackButton /> : undefined,
};
