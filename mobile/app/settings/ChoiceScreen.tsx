import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { ChoiceList } from '@/components/ui/ChoiceList';
import { Screen } from '@/components/ui/Screen';
import { setPreferences, usePreferences } from '@/hooks/usePreferences';
import type { SettingsRoutes } from '../routes';
import { preferenceChoices } from './preferenceChoices';

export function ChoiceScreen({ route }: NativeStackScreenProps<SettingsRoutes, 'Choice'>) {
  const { preference } = route.params;
  const { t } = useTranslation();
  const chosen = usePreferences((preferences) => preferences[preference]);
  return (
    <Screen>
      <ChoiceList
        label={t(`settings.${preference}`)}
        choices={preferenceChoices(t)[preference]}
        value={chosen}
        onChange={(value) => void setPreferences({ [preference]: value })}
      />
    </Screen>
  );
}
