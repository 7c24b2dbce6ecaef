import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LatLon } from '@wildfire-map/core/geo';
import { IconButton } from '@/components/ui/IconButton';
import { Note } from '@/components/ui/Note';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { useFormat } from '@/hooks/useFormat';
import { useTheme } from '@/hooks/useTheme';

export function Coordinates({ position, note }: { position: LatLon; note?: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const text = useFormat().coordinates(position);

  async function copy(): Promise<void> {
    const copied = await setStringAsync(text).catch(() => false);
    showToast({ message: t(copied ? 'detail.copied' : 'detail.copyFailed') });
  }

  return (
    <View>
      <View style={styles.row}>
        <View style={styles.texts}>
          <Text variant="caption" color="muted">
            {t('detail.coordinates')}
          </Text>
          <Text selectable variant="mono">
            {text}
          </Text>
        </View>
        <IconButton icon="copy" color={colors.accent} label={t('detail.copy')} onPress={() => void copy()} />
      </View>
      <Note text={note} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' }, texts: { flex: 1 } });
