import { baseMapCredit } from '@wildfire-map/core/baseMap';
import { useTranslation } from 'react-i18next';
import { BurnedLayerSwitch } from '@/components/burned/BurnedLayerSwitch';
import { DangerLayerSwitch } from '@/components/danger/DangerLayerSwitch';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useBaseMap } from '@/hooks/useBaseMap';
import { closeSheet, reportCovered } from '@/hooks/useMapStore';
import { setPreferences, usePreferences } from '@/hooks/usePreferences';
import { DetectionLegend } from './DetectionLegend';
import { MenuSection } from './MenuSection';

const MAP_STYLES = ['standard', 'satellite', 'hybrid'] as const;

/** The map's style, its layers and their legends. The map stays in sight, so each change shows at once. */
export function MapMenu() {
  const { t } = useTranslation();
  const baseMap = useBaseMap();
  const mapStyle = usePreferences((preferences) => preferences.mapStyle);
  return (
    <Sheet testID="map-menu" title={t('map.menu.title')} peek={0.6} onClose={closeSheet} onHeightChange={reportCovered}>
      <SegmentedControl
        label={t('map.menu.style')}
        choices={MAP_STYLES.map((value) => ({ value, label: t(`mapStyles.${value}`) }))}
        value={mapStyle}
        onChange={(value) => void setPreferences({ mapStyle: value })}
      />
      <DangerLayerSwitch />
      <BurnedLayerSwitch />
      <MenuSection title={t('map.legend.title')}>
        <DetectionLegend />
      </MenuSection>
      <Text variant="caption" color="muted">
        {t('map.menu.credits', { baseMap: baseMapCredit(mapStyle !== 'standard', baseMap) })}
      </Text>
    </Sheet>
  );
}
