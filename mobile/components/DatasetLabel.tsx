import { useTranslation } from 'react-i18next';
import { useDatasetStore } from '@/services/datasetStore';
import { Chip } from './ui/Chip';

/** Says so when the data is not live. */
export function DatasetLabel() {
  const { t } = useTranslation();
  const kind = useDatasetStore(({ dataset }) => dataset?.kind);
  if (!kind || kind === 'live') return null;
  return <Chip label={t(`dataset.${kind}`)} tone="accent" icon={kind === 'sample' ? 'flask' : 'clock-rotate-left'} />;
}
