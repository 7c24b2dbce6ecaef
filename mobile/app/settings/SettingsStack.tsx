import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import type { SettingsRoutes } from '../routes';
import { stackOptions } from '../stackOptions';
import { SettingsScreen } from './SettingsScreen';

const Stack = createNativeStackNavigator<SettingsRoutes>();

export function SettingsStack() {
  const { t } = useTranslation();
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Settings" component={SettingsScreen} options={{ title: t('tabs.settings') }} />
    </Stack.Navigator>
  );
}
