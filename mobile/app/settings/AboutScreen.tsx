import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { DisclaimerPoints } from '@/components/disclaimer/DisclaimerPoints';
import { Group } from '@/components/ui/Group';
import { Screen } from '@/components/ui/Screen';
import { SettingsGroups, type SettingsGroup } from '@/components/ui/SettingsGroups';
import { Text } from '@/components/ui/Text';
import { DATA_SOURCES } from '@/constants/dataSources';
import { SPACE } from '@/constants/theme';
import { useYourDataRow } from '@/hooks/useYourDataRow';

export function AboutScreen() {
  const { t } = useTranslation();
  const yourData = useYourDataRow();
  const groups = DATA_SOURCES.map(({ group, sources }): SettingsGroup => ({
    title: t(`about.${group}`),
    rows: sources.map(({ id, url }) => ({
      kind: 'external',
      label: t(`about.sources.${id}.name`),
      note: t(`about.sources.${id}.credit`),
      onPress: () => void Linking.openURL(url),
    })),
  }));

  return (
    <Screen>
      <Text style={styles.summary}>{t('about.summary')}</Text>
      <Group title={t('disclaimer.title')}>
        <View style={styles.disclaimer}>
          <DisclaimerPoints />
        </View>
      </Group>
      <SettingsGroups groups={[{ rows: [yourData] }, ...groups]} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: SPACE.lg },
  disclaimer: { gap: SPACE.lg, padding: SPACE.lg },
});
