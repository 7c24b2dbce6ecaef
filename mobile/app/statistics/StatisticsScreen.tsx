import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { countryBbox } from '@wildfire-map/core/countries/countries';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DataAge } from '@/components/DataAge';
import { StatisticsReport } from '@/components/statistics/StatisticsReport';
import { Screen } from '@/components/ui/Screen';
import { SettingsGroups, type SettingsRow } from '@/components/ui/SettingsGroups';
import { Touchable } from '@/components/ui/Touchable';
import { WindowControl } from '@/components/WindowControl';
import { SPACE } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';
import { showOnMap } from '@/hooks/useMapStore';
import { usePreferences } from '@/hooks/usePreferences';
import { useRefresh } from '@/hooks/useRefresh';
import { useRegion } from '@/hooks/useRegion';
import { useStatistics } from '@/hooks/useStatistics';
import { regionName } from '@/services/regionChoices';
import type { StatisticsRoutes } from '../routes';

export function StatisticsScreen({ navigation }: NativeStackScreenProps<StatisticsRoutes, 'Statistics'>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const hours = usePreferences((preferences) => preferences.windowHours);
  const region = useRegion();
  const { statistics, health } = useStatistics(hours, region);
  const pull = useRefresh();

  const regionRow: SettingsRow = {
    kind: 'screen',
    label: t('statistics.region'),
    value: regionName(region, language),
    onPress: () => navigation.navigate('Region'),
  };

  function showCountry(countryCode: string): void {
    const box = countryBbox(countryCode);
    if (!box) return;
    showOnMap({ kind: 'fit', box });
    navigation.getParent()?.navigate('MapTab');
  }

  return (
    <Screen pull={pull}>
      <View style={styles.controls}>
        <SettingsGroups groups={[{ rows: [regionRow] }]} />
        <WindowControl />
        {statistics && (
          <Touchable
            testID="statistics-age"
            accessibilityHint={t('statistics.refresh')}
            style={styles.age}
            onPress={pull.refresh}
          >
            <DataAge status={statistics} health={health} busy={pull.refreshing} />
          </Touchable>
        )}
      </View>
      <StatisticsReport statistics={statistics} health={health} hours={hours} onCountryPress={showCountry} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACE.sm },
  // Its height is mostly room for a thumb, which is gap enough.
  age: { justifyContent: 'center', marginBottom: -SPACE.md },
});
