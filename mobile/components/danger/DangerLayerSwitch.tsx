import { useTranslation } from 'react-i18next';
import { Group } from '@/components/ui/Group';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { setPreferences, usePreferences } from '@/hooks/usePreferences';
import { DangerLegend } from './DangerLegend';

/** The layer's part of the map menu. */
export function DangerLayerSwitch() {
  const { t } = useTranslation();
  const isOn = usePreferences(({ dangerOn }) => dangerOn);
  const turn = (dangerOn: boolean) => void setPreferences({ dangerOn });
  return (
    <>
      <Group>
        <SwitchRow label={t('danger.layer')} note={t('danger.layerNote')} value={isOn} onChange={turn} />
      </Group>
      {isOn && <DangerLegend />}
    </>
  );
}
