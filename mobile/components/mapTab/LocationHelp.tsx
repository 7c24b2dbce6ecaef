import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { reportCovered } from '@/hooks/useMapStore';

/** Explains what location is for, after a refusal. The map behind it stays usable. */
export function LocationHelp({ blocked, onClose }: { blocked: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  const isWeb = Platform.OS === 'web';
  return (
    <Sheet title={t('map.locate.title')} peek={0.6} onClose={onClose} onHeightChange={reportCovered}>
      <Text>{t('map.locate.why')}</Text>
      <Text variant="secondary" color="muted">
        {t(isWeb ? 'map.locate.inBrowser' : blocked ? 'map.locate.inSettings' : 'map.locate.tapAgain')}
      </Text>
      {!isWeb && blocked && <Button label={t('map.locate.openSettings')} onPress={() => void openSettings()} />}
      <Button variant="secondary" label={t('map.locate.without')} onPress={onClose} />
    </Sheet>
  );
}
