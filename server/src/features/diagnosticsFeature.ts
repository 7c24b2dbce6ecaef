import { DiagnosticsThread } from '../diagnostics/DiagnosticsThread';
import type { Context, Feature } from '../feature';
import { diagnosticsRoutes } from '../routes/diagnosticsRoutes';

/** Opt-in reports and their erasure. It has no provider: its poll removes what has expired. */
export function diagnosticsFeature({ config, clock }: Context): Feature {
  const thread = new DiagnosticsThread(config.DATA_DIR);
  return {
    routes: (app) => diagnosticsRoutes(app, thread, clock),
    poll: () => thread.call((desk) => desk.expire(clock())),
    stop: () => thread.stop(),
  };
}
