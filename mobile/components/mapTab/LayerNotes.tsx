import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Note } from '@/components/ui/Note';
import { SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';

interface LayerNotesProps {
  testID: string;
  /** What to say while it loads. */
  loading: string | null;
  state: { title: string; text: string; isProblem: boolean } | null;
  staleSince: string | null;
}

/** The state of a layer, in its legend. Nothing when all is well. */
export function LayerNotes({ testID, loading, state, staleSince }: LayerNotesProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  if (!loading && !state && !staleSince) return null;
  return (
    <View testID={testID} role="status" style={styles.notes}>
      <View style={styles.chips}>
        {loading !== null && <Chip icon="hourglass-half" label={loading} />}
        {state && (
          <Chip
            tone={state.isProblem ? 'danger' : 'neutral'}
            icon={state.isProblem ? 'triangle-exclamation' : 'circle-info'}
            label={state.title}
          />
        )}
        {staleSince !== null && (
          <Chip tone="warning" icon="clock" label={t('detail.stale', { age: format.age(staleSince, now) })} />
        )}
      </View>
      <Note text={state?.text} />
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { gap: SPACE.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
});
