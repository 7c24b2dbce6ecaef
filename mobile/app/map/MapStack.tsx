import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import type { MapRoutes } from '../routes';
import { stackOptions } from '../stackOptions';
import { MapScreen } from './MapScreen';

const Stack = createNativeStackNavigator<MapRoutes>();

export function MapStack() {
  const { t } = useTranslation();
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Map" component={MapScreen} options={{ title: t('tabs.map'), headerShown: false }} />
    </Stack.Navigator>
  );
}
