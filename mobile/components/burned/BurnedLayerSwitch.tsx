import { useTranslation } from 'react-i18next';
import { Group } from '@/components/ui/Group';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { setPreferences, usePreferences } from '@/hooks/usePreferences';
import { BurnedLegend } from './BurnedLegend';

/** The layer's part of the map menu. */
export function BurnedLayerSwitch() {
  const { t } = useTranslation();
  const isOn = usePreferences((preferences) => preferences.burnedOn);
  return (
    <>
      <Group>
        <SwitchRow
          label={t('burned.layer')}
          note={t('burned.layerNote')}
          value={isOn}
          onChange={(burnedOn) => void setPreferences({ burnedOn })}
        />
      </Group>
      {isOn && <BurnedLegend />}
    </>
  );
}
