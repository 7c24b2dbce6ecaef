import type { Clock } from '@wildfire-map/core/time';
import type { FeedRow } from '../feeds/feedRow';
import { listReplayFiles, readRecording } from '../feeds/recordings';
import { rowFeed } from '../feeds/rowFeed';
import { FireGenerator, type GeneratorOptions } from '../generator/FireGenerator';
import type { ProviderOutline } from '../outlines/providerOutline';
import { BurnedStandIn } from './BurnedStandIn';
import { DangerStandIn } from './DangerStandIn';
import { FirmsStandIn } from './FirmsStandIn';
import type { StandInData } from './standInRoute';
import { StandInServer } from './StandInServer';
import { WeatherStandIn } from './WeatherStandIn';

/** Where the stand-ins' data comes from. With none of these, every feed is empty. */
export interface StandInOptions {
  rows?: FeedRow[];
  outlines?: ProviderOutline[];
  /** Recorded files, or folders of them. */
  replay?: string[];
  generate?: GeneratorOptions;
}

export type StandIns = Awaited<ReturnType<typeof startStandIns>>;

/** Every provider, on one loopback port. */
export async function startStandIns(clock: Clock, { rows = [], outlines, replay = [], generate }: StandInOptions = {}) {
  const data: StandInData = {
    generator: generate ? new FireGenerator(generate) : null,
    replayFiles: listReplayFiles(replay),
  };
  const recording = readRecording(data.replayFiles);
  const providers = {
    firms: new FirmsStandIn(data.generator ?? rowFeed(rows.concat(recording.rows))),
    burned: new BurnedStandIn(data, outlines),
    danger: new DangerStandIn(data),
    weather: new WeatherStandIn(),
  };
  const routes = Object.values(providers).flatMap((provider) => provider.routes);
  const server = new (class extends StandInServer {
    /** Full-size danger images would cost every test backend seconds. */
    override get origins() {
      return { ...super.origins, DANGER_WIDTH: generate ? '1024' : '256' };
    }
  })(routes, clock);
  await server.listen();
  return Object.assign(server, providers, data, { recording });
}
