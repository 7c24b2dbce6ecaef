import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { SettingsRow } from '@/components/ui/SettingsGroups';

export function useYourDataRow(): SettingsRow {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return { kind: 'screen', label: t('privacy.title'), onPress: () => navigation.navigate('YourData') };
}
