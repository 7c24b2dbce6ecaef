import { ProviderError } from '../providers/askProvider';
import type { BurnedSource } from './burnedSources';
import { checkPlacement } from './checkPlacement';
import type { Outline } from './outline';
import { readOutline, toRecord } from './readOutline';
import type { OutlineReply } from './reconcile';

/** The busiest region on record had 34,376. */
export const MAX_SOURCE_OUTLINES = 500_000;

/** Gathers the records of one reply, which may come in pages. */
export class ReplyReader {
  private readonly outlines = new Map<string, Outline>();
  private readonly ids = new Set<string>();
  private nameless = 0;
  private unreadable = 0;

  constructor(private readonly source: BurnedSource) {}

  /** How many different records have come, readable or not. */
  get size(): number {
    return this.ids.size + this.nameless;
  }

  add(properties: unknown, geometry: unknown): void {
    const record = toRecord(this.source.region, properties, geometry);
    if (record.id) this.ids.add(record.id);
    else this.nameless++;
    if (this.size > MAX_SOURCE_OUTLINES)
      throw new ProviderError(`the reply is over the limit of ${MAX_SOURCE_OUTLINES} outlines`);
    const outline = readOutline(this.source.region, record);
    if (!outline) return void this.unreadable++;
    const twin = this.outlines.get(outline.area.id);
    if (!twin || (twin.area.updatedDate ?? '') <= (outline.area.updatedDate ?? ''))
      this.outlines.set(outline.area.id, outline);
  }

  finish(reach: Pick<OutlineReply, 'firstDay' | 'counted'>): OutlineReply {
    if (this.unreadable && !this.outlines.size) throw new ProviderError('no outline in the reply is readable');
    const outlines = checkPlacement([...this.outlines.values()], this.source);
    const skippedIds = new Set(this.ids);
    for (const { area } of outlines) skippedIds.delete(area.id);
    return { ...reach, outlines, skippedIds, skipped: this.unreadable + this.outlines.size - outlines.length };
  }
}
