import type { DiagnosticsDesk } from '../diagnostics/DiagnosticsDesk';
import type { Context, Feature } from '../feature';
import { RemoteThread } from '../RemoteThread';
import { diagnosticsRoutes } from '../routes/diagnosticsRoutes';

/** Opt-in reports and their erasure. It has no provider: its poll removes what has expired. */
export function diagnosticsFeature({ config, clock }: Context): Feature {
  const thread = new RemoteThread<DiagnosticsDesk>('diagnostics', config.DATA_DIR);
  return {
    routes: (app) => diagnosticsRoutes(app, thread, clock),
    poll: () => thread.call((desk) => desk.expire(clock())),
    stop: () => thread.stop(),
  };
}
