import { WINDOW_HOURS } from '@wildfire-map/core/time';
import { useTranslation } from 'react-i18next';
import { setPreferences, usePreferences } from '@/hooks/usePreferences';
import { SegmentedControl } from './ui/SegmentedControl';

/** The time window, which the map and the statistics share. */
export function WindowControl() {
  const { t } = useTranslation();
  const hours = usePreferences((preferences) => preferences.windowHours);
  return (
    <SegmentedControl
      label={t('map.window.label')}
      choices={WINDOW_HOURS.map((value) => ({ value, label: t(`map.window.${value}`) }))}
      value={hours}
      onChange={(windowHours) => void setPreferences({ windowHours })}
    />
  );
}
