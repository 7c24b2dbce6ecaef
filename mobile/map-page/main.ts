import { GPUInitializationError } from 'maplibre-gl';
import { listenToApp, sendToApp } from './bridge/appChannel';
import { SceneDecoder } from './bridge/SceneDecoder';
import { loadBadgeFont } from './fonts';
import { MapPage } from './MapPage';

const decoder = new SceneDecoder();
let page: MapPage | null = null;

function report(cause: unknown, fatal = false): void {
  const { message, stack } = cause instanceof Error ? cause : new Error(String(cause));
  const kind = cause instanceof GPUInitializationError ? 'noWebGL' : fatal ? 'crashed' : 'script';
  sendToApp({ type: 'error', error: { kind, message, stack } });
}

addEventListener('error', ({ error, message }) => report(error ?? message));
addEventListener('unhandledrejection', ({ reason }) => report(reason));

listenToApp((message) => {
  if (message.type === 'scene') return page?.show(decoder.decode(message.change));
  if (message.type === 'camera') return page?.move(message.command);
  if (message.type !== 'start' || page) return;
  try {
    const started = (page = new MapPage(decoder.decode(message.change), message.camera, sendToApp));
    window.mapProbe = { read: () => started.read(), features: (layer) => started.features(layer) };
  } catch (error) {
    report(error, true);
  }
});

// A frame in a tab that is not shown has no size yet, and a camera means nothing without one.
const hasSize = new Promise<void>((resolve) => {
  const check = (): void => void (innerWidth > 0 && innerHeight > 0 && resolve());
  addEventListener('resize', check);
  check();
});

void Promise.allSettled([loadBadgeFont(), hasSize]).then(() => sendToApp({ type: 'ready' }));
