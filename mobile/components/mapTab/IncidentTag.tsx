import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Glass } from '@/components/ui/Glass';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { useBackAction } from '@/hooks/useBackAction';
import { clearHighlight } from '@/hooks/useMapStore';
import { floatingStyles } from './floatingStyles';

/** Names the outline that "Show on map" drew, which is otherwise easy to take for a fire's edge. */
export function IncidentTag() {
  const { t } = useTranslation();
  useBackAction(clearHighlight);
  return (
    <Glass style={[floatingStyles.card, styles.tag]}>
      <Text variant="secondary" style={styles.text}>
        {t('map.incident.outline')}
      </Text>
      <IconButton icon="xmark" label={t('map.incident.hide')} onPress={clearHighlight} />
    </Glass>
  );
}

const styles = StyleSheet.create({
  tag: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACE.md },
  text: { flexShrink: 1 },
});
