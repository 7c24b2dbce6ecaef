import { LIVE_DATASET } from '@wildfire-map/core/dataset';
import { Command, Option } from 'commander';
import { readConfig } from '../config';
import { summariseReports } from '../diagnostics/summariseReports';
import { VERSION } from '../paths';
import type { DemoOptions } from './demo';
import { readTime, wholeNumber } from './readOptions';
import { serve, type Service } from './serve';
import { print, printError } from './terminal';

const SETTINGS_HELP = `
Settings, as environment variables:
  PORT, HOST      where to listen (8080, 127.0.0.1)
  DATA_DIR        where the databases are kept (./data)
  CONTACT         your email or web address, which the providers see in the User-Agent
  FIRMS_KEY       a free NASA FIRMS key, to fill in the second week of history
  TRUST_PROXY     proxies whose X-Forwarded-For is believed: loopback (the default), none, or addresses
  DANGER_WIDTH    pixels across the world's fire danger image: 4096 (the default), or halved down to 256
  BASEMAP_FILE, IMAGERY_FILE
                  PMTiles files to use in place of the built-in maps
  FIRMS_URL, EFFIS_URL, EFFIS_API_URL, WEATHER_URL
                  the providers' origins`;

const liveService = (): Service => ({ config: readConfig(process.env), clock: Date.now, dataset: LIVE_DATASET });

/**
 * The `wildfire-map` command. Gives the port once a backend is listening.
 * A checkout passes `buildWebApp`, which runs only after the arguments and settings have proved good.
 */
export async function runCommand(args: string[], buildWebApp?: () => void): Promise<number | undefined> {
  let port: number | undefined;
  const program = new Command('wildfire-map')
    .description('Serves the Wildfire Map backend, on live providers, and its web app.')
    .version(VERSION)
    .option('--backend-only', 'leave out the web app')
    .addHelpText('after', SETTINGS_HELP)
    .configureHelp({ showGlobalOptions: true })
    .showHelpAfterError('Add --help for the commands and options.')
    .action(() => start(liveService()));

  async function start(service: Service): Promise<void> {
    port = await serve(service, { withWebApp: !program.opts().backendOnly, buildWebApp });
  }

  program
    .command('demo')
    .description('serve generated or recorded data from stand-in providers, with no network')
    .option('--replay <path...>', 'recorded files or folders: FIRMS .csv or .csv.gz, burned .geojson or .json')
    .option('--at <time>', 'hold the clock at this time, such as 2026-08-14T00:00Z', readTime)
    .addOption(
      new Option('--seed <number>', 'the seed of the generated fires')
        .argParser(wholeNumber(0, Number.MAX_SAFE_INTEGER))
        .default(1)
        .conflicts('replay'),
    )
    .addOption(
      new Option('--per-week <count>', 'generated detections a week; the real world gives about 900000')
        .argParser(wholeNumber(1000, 10_000_000))
        .default(200_000)
        .conflicts('replay'),
    )
    // Loaded on demand, so that a live backend holds none of the stand-ins.
    .action(async (options: DemoOptions) => start(await (await import('./demo')).demoService(options)));

  program
    .command('diagnostics')
    .description('summarise the opt-in reports in DATA_DIR: errors, failed calls, timings and usage')
    .action(() => print(summariseReports(readConfig(process.env).DATA_DIR)));

  try {
    await program.parseAsync(args, { from: 'user' });
  } catch (error) {
    printError((error as Error).message);
    process.exit(1);
  }
  return port;
}
