import type { Bbox } from '@wildfire-map/core/geo';
import { LINK_MINUTES } from '@wildfire-map/core/incidents/groupIncidents';
import { INCIDENT_HISTORY_DAYS, type Incident } from '@wildfire-map/core/models/incident';
import { statisticsOf, type Covers } from '@wildfire-map/core/statistics/statisticsOf';
import { tallyDetections, type Tally } from '@wildfire-map/core/statistics/tallyDetections';
import { DAY_MS, toMinute, windowMinutes, type WindowHours } from '@wildfire-map/core/time';
import { collectGarbage } from '../collectGarbage';
import { prepareJson, type PreparedReply } from '../http/preparedReply';
import type { IncidentStore } from '../store/IncidentStore';
import { historySpan } from './detectionLookup';
import { emptyRows } from './detectionRows';
import { heatDaysAt } from './heatDaysAt';
import { Incidents } from './Incidents';
import { listDetections } from './listDetections';
import { rowCountries } from './rowCountries';
import { buildSnapshot, rowOfId, type Snapshot } from './snapshot';
import { covers, freshnessOf, historyMs, type SourceRecord } from './sourceRecord';

/** Incidents whose oldest members have aged out are grouped again this often, in case those were a bridge. */
const REGROUP_MINUTES = 60;

/** The questions that take too long for the main thread. */
export class DetectionQueries {
  private snapshot = buildSnapshot(emptyRows(0));
  private countryOf = rowCountries(this.snapshot.rows);
  private incidents: Incidents | undefined;
  private tally: Tally | undefined;
  private anchors: Int32Array;
  private anchorsStored = true;

  constructor(private readonly store: IncidentStore) {
    this.anchors = store.anchors();
  }

  load(snapshot: Snapshot): void {
    this.snapshot = snapshot;
    this.countryOf = rowCountries(snapshot.rows);
    this.incidents = undefined;
    this.tally = undefined;
    collectGarbage();
  }

  list(hours: WindowHours, box: Bbox, now: number, records: readonly SourceRecord[]): PreparedReply {
    const freshness = freshnessOf(records, windowMinutes(now, hours));
    return prepareJson({ ...freshness, ...listDetections(this.snapshot, this.countryOf, hours, box, now) });
  }

  /** One pass over the rows serves every region and window of that minute. */
  statistics(hours: WindowHours, region: string, now: number, records: readonly SourceRecord[]): PreparedReply {
    if (this.tally?.minute !== toMinute(now)) this.tally = tallyDetections(this.snapshot.rows, this.countryOf, now);
    const isCovered: Covers = (source, span) =>
      records.some((record) => record.source === source && covers(record, span));
    const freshness = freshnessOf(records, windowMinutes(now, hours));
    return prepareJson({ ...freshness, ...statisticsOf(this.tally, hours, region, isCovered) });
  }

  prepareIncidents(now: number): void {
    this.incidentsAt(now, REGROUP_MINUTES);
    if (this.anchorsStored) return;
    collectGarbage();
    this.store.save(this.anchors);
    this.anchorsStored = true;
  }

  /** Null when no detection of the last 14 days has the id. */
  incident(id: string, withIds: boolean, now: number, records: readonly SourceRecord[]): PreparedReply | null {
    const { snapshot } = this;
    const row = rowOfId(snapshot, id);
    const span = historySpan(now);
    if (row < 0 || snapshot.rows.minute[row] < span.first || snapshot.rows.minute[row] > span.last) return null;
    // Twice as long, so that the next poll normally gets there before a reader has to wait.
    const incident = this.incidentsAt(now, 2 * REGROUP_MINUTES).describe(row, withIds, now);
    const reach = { ...span, first: Math.max(span.first, toMinute(Date.parse(incident.firstSeen)) - LINK_MINUTES) };
    return prepareJson({
      ...freshnessOf(records, reach),
      ...incident,
      recentIncomplete: freshnessOf(records, windowMinutes(now, 48)).incomplete,
      heatDays: heatDaysAt(snapshot, row, span),
      historyDays: Math.min(INCIDENT_HISTORY_DAYS, Math.floor((10 * historyMs(records, now)) / DAY_MS) / 10),
    } satisfies Incident);
  }

  close(): void {
    this.store.close();
  }

  private incidentsAt(now: number, maxAgeMinutes: number): Incidents {
    const span = historySpan(now);
    if (this.incidents?.serves(span, maxAgeMinutes)) return this.incidents;
    this.incidents = new Incidents(this.snapshot, span, this.anchors);
    this.anchors = this.incidents.anchors;
    this.anchorsStored = false;
    return this.incidents;
  }
}
