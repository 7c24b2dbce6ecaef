import { describeIncident, type IncidentFigures } from '@wildfire-map/core/incidents/describeIncident';
import { groupIncidents, type Grouping } from '@wildfire-map/core/incidents/groupIncidents';
import { toMinute } from '@wildfire-map/core/time';
import { LRUCache } from 'lru-cache';
import { detectionId } from './detectionId';
import { historySpan } from './detectionLookup';
import { incidentId, nameIncidents } from './nameIncidents';
import type { MinuteSpan, Snapshot } from './snapshot';

/** The incidents of one snapshot, as grouped at one time. */
export class Incidents {
  readonly anchors: Int32Array;
  private readonly grouping: Grouping;
  /** The time of the first row that was still in the future. */
  private readonly nextMinute: number;
  /** Many people open the same large fire, each by another detection. */
  private readonly figures = new LRUCache<string, IncidentFigures>({ max: 500 });

  constructor(
    private readonly snapshot: Snapshot,
    private readonly span: MinuteSpan,
    earlierAnchors: Int32Array,
  ) {
    this.grouping = groupIncidents(snapshot.rows, span);
    this.anchors = nameIncidents(snapshot, this.grouping, span, earlierAnchors);
    this.nextMinute = snapshot.rows.minute.reduce(
      (next, minute) => (minute > span.last && minute < next ? minute : next),
      Infinity,
    );
  }

  /** True while every row of `span` has been grouped, and not too long ago. */
  serves({ last }: MinuteSpan, maxAgeMinutes: number): boolean {
    return last >= this.span.last && last < Math.min(this.nextMinute, this.span.last + maxAgeMinutes);
  }

  describe(row: number, withIds: boolean, now: number): IncidentFigures & { id: string; detectionIds: string[] } {
    const { rows } = this.snapshot;
    const { incidentOf, starts, members } = this.grouping;
    const incident = incidentOf[row];
    const { first } = historySpan(now);
    const current = (): Int32Array =>
      members.subarray(starts[incident], starts[incident + 1]).filter((member) => rows.minute[member] >= first);
    const key = `${incident} ${toMinute(now)}`;
    const figures = this.figures.get(key) ?? describeIncident(rows, current(), now);
    this.figures.set(key, figures);
    return {
      id: incidentId(this.anchors, incident),
      detectionIds: withIds ? Array.from(current(), (member) => detectionId(rows, member)) : [],
      ...figures,
    };
  }
}
