import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import type { StatisticsRoutes } from '../routes';
import { stackOptions } from '../stackOptions';
import { RegionScreen } from './RegionScreen';
import { StatisticsScreen } from './StatisticsScreen';

const Stack = createNativeStackNavigator<StatisticsRoutes>();

export function StatisticsStack() {
  const { t } = useTranslation();
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Statistics" component={StatisticsScreen} options={{ title: t('tabs.statistics') }} />
      <Stack.Screen name="Region" component={RegionScreen} options={{ title: t('statistics.region') }} />
    </Stack.Navigator>
  );
}
