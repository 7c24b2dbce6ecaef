import { useTranslation } from 'react-i18next';
import type { MapDetection } from '@wildfire-map/core/models/detection';
import { Fields, type Field } from '@/components/ui/Fields';
import { useFormat } from '@/hooks/useFormat';
import { Coordinates } from './Coordinates';

/** When, where and how the satellite saw it. */
export function Observation({ detection }: { detection: MapDetection }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { acquiredAt, confidenceLevel, frpMW, scanKm, trackKm } = detection;

  const fields: Field[] = [
    { label: t('detail.localTime', { zone: format.zone(acquiredAt) }), value: format.dateTime(acquiredAt) },
    { label: t('detail.utcTime'), value: format.utcDateTime(acquiredAt) },
    { label: t('detail.satellite'), value: detection.satellite },
    { label: t('detail.instrument'), value: detection.instrument },
    {
      label: t('detail.confidence.label'),
      value: t(`detail.confidence.${confidenceLevel}.value`),
      note: t(`detail.confidence.${confidenceLevel}.meaning`),
      wide: true,
    },
  ];
  if (frpMW !== null) {
    // The feed's estimate can come out at or below zero, which is not an absence of heat.
    const value = frpMW < 0.005 ? t('detail.power.unmeasured') : format.measure(frpMW, 'MW', frpMW < 1 ? 2 : 1);
    fields.push({ label: t('detail.power.label'), value, note: t('detail.power.meaning'), wide: true });
  }
  const pixel =
    scanKm && trackKm ? t('detail.pixel', { size: format.dimensions(scanKm, trackKm) }) : t('detail.pixelUnsized');

  return (
    <>
      <Fields fields={fields} />
      <Coordinates position={detection} note={pixel} />
    </>
  );
}
