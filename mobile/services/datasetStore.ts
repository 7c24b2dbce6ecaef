import { formatDataset, parseDataset, type Dataset } from '@wildfire-map/core/dataset';
import { create } from 'zustand';
import { cacheStore } from './local/cacheStore';

interface DatasetState {
  /** Null until the backend or the cache has said. */
  dataset: Dataset | null;
  /** Part of every query's key. It grows when what is in memory must be forgotten. */
  epoch: number;
}

export const useDatasetStore = create<DatasetState>(() => ({ dataset: null, epoch: 0 }));

export function adoptDataset(dataset: Dataset): void {
  const { dataset: known, epoch } = useDatasetStore.getState();
  if (known && formatDataset(known) === formatDataset(dataset)) return;
  useDatasetStore.setState({ dataset, epoch: known ? epoch + 1 : epoch });
}

/** The dataset in use. Until the backend has answered, it is that of the cache. */
export async function recallDataset(): Promise<Dataset | null> {
  const cached = parseDataset((await cacheStore.dataset()) ?? '');
  if (cached && !useDatasetStore.getState().dataset) adoptDataset(cached);
  return useDatasetStore.getState().dataset;
}
