import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import type { Choice } from '@/components/ui/Choice';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { RADIUS, SIZE, SPACE, TYPE } from '@/constants/theme';
import { themedStyles } from '@/hooks/themedStyles';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useLanguage } from '@/hooks/useLanguage';
import { chooseRegion, useRegion } from '@/hooks/useRegion';
import { useTheme } from '@/hooks/useTheme';
import { regionChoices } from '@/services/regionChoices';
import type { StatisticsRoutes } from '../routes';

type Heading = 'continents' | 'countries';
type Row = Heading | Choice<string>;

const headed = (heading: Heading, choices: Choice<string>[]): Row[] => (choices.length ? [heading, ...choices] : []);

export function RegionScreen({ navigation }: NativeStackScreenProps<StatisticsRoutes, 'Region'>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const language = useLanguage();
  const region = useRegion();
  const paddingBottom = useBottomInset() + SPACE.xl;
  const [typed, setTyped] = useState('');

  const rows = useMemo(() => {
    const { world, continents, countries } = regionChoices(language, typed);
    return [...world, ...headed('continents', continents), ...headed('countries', countries)];
  }, [language, typed]);

  function choose(chosen: string): void {
    chooseRegion(chosen);
    navigation.popTo('Statistics');
  }

  function renderRow({ item }: { item: Row }) {
    if (typeof item !== 'string')
      return <ChoiceRow choice={item} value={region} onChange={choose} style={styles.row} />;
    return (
      <Text role="heading" variant="label" color="muted" style={styles.heading}>
        {t(`statistics.picker.${item}`)}
      </Text>
    );
  }

  return (
    <Screen scroll={false}>
      <View style={styles.search}>
        <Icon name="magnifying-glass" size={15} />
        <TextInput
          role="searchbox"
          aria-label={t('statistics.picker.search')}
          placeholder={t('statistics.picker.placeholder')}
          placeholderTextColor={colors.muted}
          autoCorrect={false}
          autoComplete="off"
          enterKeyHint="search"
          clearButtonMode="while-editing"
          value={typed}
          onChangeText={setTyped}
          style={styles.field}
        />
      </View>
      {rows.length ? (
        <View role="radiogroup" aria-label={t('statistics.region')} style={styles.list}>
          <FlashList
            // Each search starts at the top.
            key={typed}
            data={rows}
            extraData={region}
            renderItem={renderRow}
            keyExtractor={(row) => (typeof row === 'string' ? row : row.value)}
            getItemType={(row) => typeof row}
            automaticallyAdjustKeyboardInsets
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ paddingBottom }}
          />
        </View>
      ) : (
        <View role="status">
          <EmptyState
            icon="earth-europe"
            title={t('statistics.picker.noMatch')}
            message={t('statistics.picker.noMatchHint')}
          />
        </View>
      )}
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  search: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    marginHorizontal: SPACE.lg,
    marginVertical: SPACE.sm,
    paddingLeft: SPACE.md,
    borderRadius: RADIUS.group,
    backgroundColor: colors.card,
  },
  field: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.target,
    paddingHorizontal: SPACE.xs,
    fontFamily: TYPE.body.fontFamily,
    fontSize: TYPE.body.fontSize,
    color: colors.text,
  },
  list: { flex: 1 },
  heading: { paddingTop: SPACE.xl, paddingBottom: SPACE.xs, paddingHorizontal: SPACE.lg },
  row: { borderBottomWidth: 1, borderBottomColor: colors.hairline },
}));
