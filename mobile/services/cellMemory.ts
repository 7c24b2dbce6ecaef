import { planCover, type HeldCell, type IsDetailed } from '@wildfire-map/core/cells/planCover';
import { formatDataset } from '@wildfire-map/core/dataset';
import { ancestorOf, cellKey, type CellId } from '@wildfire-map/core/grid';
import { isCurrent, restore, type CachedCall, type Holding } from './cachedQuery';
import { recallDataset } from './datasetStore';
import { cacheStore } from './local/cacheStore';
import { queryClient } from './queryClient';

/** A kind of data that the map reads cell by cell. */
export interface CellLayer<Data> {
  /** Its path must end in `/z/x/y`. */
  call: (cell: CellId) => CachedCall<Data>;
  /** How much of `capacity` a reply takes. */
  weigh: (data: Data) => number;
  /** Shared by all calls of one name. */
  capacity: number;
  /** Spares the request for a cell when a coarser one already says it all. */
  isDetailed?: IsDetailed<Data>;
}

const MAX_CELLS_IN_MEMORY = 64;
const ROOT: CellId = { z: 0, x: 0, y: 0 };

/** The weights of heavy cells outlive their replies, so that one that did not fit is not asked for over and over. */
const heavyCells = new Map<string, number>();
const MAX_HEAVY_CELLS = 256;

/** A layer's replies in the query cache: what is there, what fits, and what must go. */
export function cellMemory<Data>(layer: CellLayer<Data>, epoch: number) {
  const { path: rootPath, name, ttlMs } = layer.call(ROOT);
  const prefix = rootPath.slice(0, -cellKey(ROOT).length);
  const weightKey = (cell: CellId) => `${epoch}${prefix}${cellKey(cell)}`;

  // A stand-in has no observer, so the query cache's own timer would take it off the screen. `release` bounds these.
  queryClient.setQueryDefaults(['backend', epoch, name], { gcTime: Infinity });

  function cellOf(path: string): CellId | null {
    if (!path.startsWith(prefix)) return null;
    const [z, x, y] = path.slice(prefix.length).split('/').map(Number);
    return { z, x, y };
  }

  /** Newest first. Those of the layer's other windows are here too, with no `cell`. */
  const entries = () =>
    queryClient
      .getQueryCache()
      .findAll({ queryKey: ['backend', epoch, name] })
      .map((query) => ({
        query,
        cell: cellOf(String(query.queryKey.at(-1))),
        holding: query.state.data as Holding<Data> | undefined,
      }))
      .sort((a, b) => b.query.state.dataUpdatedAt - a.query.state.dataUpdatedAt);

  const held = (): HeldCell<Data>[] =>
    entries().flatMap(({ cell, holding }) =>
      cell && holding?.data ? [{ cell, data: holding.data, current: isCurrent(holding, ttlMs) }] : [],
    );

  /** The cells themselves if they fit in memory together, else coarser ones, which are summarised. */
  function affordable(cells: CellId[]): CellId[] {
    for (const { cell, data } of held()) {
      if (layer.weigh(data) * MAX_CELLS_IN_MEMORY > layer.capacity) heavyCells.set(weightKey(cell), layer.weigh(data));
    }
    for (const key of heavyCells.keys()) if (heavyCells.size > MAX_HEAVY_CELLS) heavyCells.delete(key);

    const weight = cells.reduce((sum, cell) => sum + (heavyCells.get(weightKey(cell)) ?? 0), 0);
    if (weight <= layer.capacity || cells[0].z === 0) return cells;
    const parents = cells.map((cell) => ancestorOf(cell, cell.z - 1));
    return affordable([...new Map(parents.map((cell) => [cellKey(cell), cell])).values()]);
  }

  /** Forgets the oldest replies until the rest fit. `needed` go last, in their order; cells being watched stay. */
  function release(needed: CellId[]): void {
    const neededKeys = new Set(needed.map(cellKey));
    const rank = ({ query, cell }: ReturnType<typeof entries>[number]) =>
      query.getObserversCount() ? 0 : cell && neededKeys.has(cellKey(cell)) ? 1 : 2;
    let weight = 0;
    let count = 0;
    for (const entry of entries().sort((a, b) => rank(a) - rank(b))) {
      const own = entry.holding?.data ? layer.weigh(entry.holding.data) : 0;
      const fits = weight + own <= layer.capacity && (count < MAX_CELLS_IN_MEMORY || rank(entry) < 2);
      if (fits || rank(entry) === 0) {
        weight += own;
        count += 1;
      } else queryClient.getQueryCache().remove(entry.query);
    }
  }

  /** Reads from the phone the cells that could stand in for `targets`. True if it found any. */
  async function restoreStandIns(targets: CellId[]): Promise<boolean> {
    const dataset = await recallDataset();
    if (!dataset) return false;
    const inMemory = held();
    const known = new Set(inMemory.map(({ cell }) => cellKey(cell)));
    const stored = cacheStore.keys(formatDataset(dataset)).flatMap((key) => cellOf(key) ?? []);
    const candidates = [
      ...inMemory.map((entry) => ({ ...entry, data: null })),
      ...stored.filter((cell) => !known.has(cellKey(cell))).map((cell) => ({ cell, data: null, current: false })),
    ];
    const useful = planCover(targets, candidates, () => false).pieces.map(({ cell }) => cell);
    const unread = new Map(useful.map((cell) => [cellKey(cell), cell]));
    // A target's own query reads it.
    for (const key of [...known, ...targets.map(cellKey)]) unread.delete(key);

    let room = layer.capacity / 2;
    for (const cell of unread.values()) {
      const holding = room > 0 ? await restore(layer.call(cell), epoch) : undefined;
      if (holding?.data) room -= layer.weigh(holding.data);
    }
    return unread.size > 0;
  }

  return { held, affordable, release, restoreStandIns };
}
