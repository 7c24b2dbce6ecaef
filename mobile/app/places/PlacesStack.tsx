import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import type { PlacesRoutes } from '../routes';
import { stackOptions } from '../stackOptions';
import { PlacesScreen } from './PlacesScreen';

const Stack = createNativeStackNavigator<PlacesRoutes>();

export function PlacesStack() {
  const { t } = useTranslation();
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Places" component={PlacesScreen} options={{ title: t('tabs.places') }} />
    </Stack.Navigator>
  );
}
