import { useDatasetStore } from '@/services/datasetStore';

/** False when the backend serves sample or recorded data. */
export const useIsLive = (): boolean => useDatasetStore(({ dataset }) => !dataset || dataset.kind === 'live');
