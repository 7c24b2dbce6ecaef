import { useTranslation } from 'react-i18next';
import { IconLine } from '@/components/ui/IconLine';

const POINTS = [
  ['emergency', 'triangle-exclamation'],
  ['anomaly', 'satellite'],
  ['gaps', 'cloud'],
  ['estimates', 'draw-polygon'],
] as const;

/** The full disclaimer, for a parent that spaces its children. */
export function DisclaimerPoints() {
  const { t } = useTranslation();
  return POINTS.map(([point, icon]) => (
    <IconLine key={point} icon={icon} title={t(`disclaimer.${point}.title`)} note={t(`disclaimer.${point}.text`)} />
  ));
}
