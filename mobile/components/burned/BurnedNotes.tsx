import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import type { BurnedHealth } from '@/services/judgeBurned';

/** Says that the layer is loading, stale, without a provider or truly empty here. Nothing when all is well. */
export function BurnedNotes({ health, isEmpty }: { health: BurnedHealth; isEmpty: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { loading, problem, staleSince, trusted } = health;
  const isBare = trusted && isEmpty;
  if (!loading && !problem && !staleSince && !isBare) return null;
  const state = problem ?? (isBare ? 'empty' : null);
  return (
    <View testID="burned-notes" role="status" style={styles.notes}>
      <View style={styles.chips}>
        {loading && <Chip icon="hourglass-half" label={t('burned.loading')} />}
        {state && (
          <Chip
            tone={problem ? 'danger' : 'neutral'}
            icon={problem ? 'triangle-exclamation' : 'circle-info'}
            label={t(`burned.states.${state}.title`)}
          />
        )}
        {staleSince && (
          <Chip tone="warning" icon="clock" label={t('detail.stale', { age: format.age(staleSince, now) })} />
        )}
      </View>
      {state && (
        <Text variant="secondary" color="muted">
          {t(`burned.states.${state}.text`)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { gap: SPACE.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
});
