import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import type { SettingsRoutes } from '../routes';
import { stackOptions } from '../stackOptions';
import { AboutScreen } from './AboutScreen';
import { ChoiceScreen } from './ChoiceScreen';
import { SettingsScreen } from './SettingsScreen';

const Stack = createNativeStackNavigator<SettingsRoutes>();

export function SettingsStack() {
  const { t } = useTranslation();
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Settings" component={SettingsScreen} options={{ title: t('tabs.settings') }} />
      <Stack.Screen
        name="Choice"
        component={ChoiceScreen}
        options={({ route }) => ({ title: t(`settings.${route.params.preference}`) })}
      />
      <Stack.Screen name="About" component={AboutScreen} options={{ title: t('about.title') }} />
    </Stack.Navigator>
  );
}
