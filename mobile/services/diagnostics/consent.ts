import { showToast } from '@/components/ui/Toast';
import { setPreferences } from '@/hooks/usePreferences';
import { i18n } from '../i18n';
import { newUuid } from '../newUuid';
import { deliver, stopDelivery } from './delivery';
import { NO_REPORTER, isReporterLocked, saveReporter, useReporter } from './reporterStore';

/** Makes a new id. It stays off if the id cannot be saved, since its reports could then never be erased. */
export async function optIn(): Promise<void> {
  if (useReporter.getState().id) return;
  const id = newUuid();
  useReporter.setState({ id });
  const saved = await saveReporter();
  if (useReporter.getState().id !== id) return;
  if (saved) return setPreferences({ diagnosticsOptIn: true });
  useReporter.setState(({ pendingErasures }) => ({ ...NO_REPORTER, pendingErasures }));
  showToast({ message: i18n.t(isReporterLocked() ? 'privacy.optIn.locked' : 'storage.failed') });
}

/** Stops sending at once, empties the queue, and asks the backend to erase until it confirms. */
export async function optOut(): Promise<void> {
  const { id, pendingErasures } = useReporter.getState();
  if (!id) return;
  stopDelivery();
  useReporter.setState({ ...NO_REPORTER, pendingErasures: [...pendingErasures, id] });
  await saveReporter();
  void deliver();
}
