import type { AppMessage } from './appMessage';
import type { PageMessage } from './pageMessage';

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(text: string): void };
  }
}

export function sendToApp(message: PageMessage): void {
  const text = JSON.stringify(message);
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(text);
  else if (parent !== window) parent.postMessage(text, '*');
}

export function listenToApp(onMessage: (message: AppMessage) => void): void {
  // Android delivers on the document and iOS on the window. Capturing at the window hears either, once.
  addEventListener(
    'message',
    ({ source, data }) => {
      const isFromApp = source === null || (source === parent && parent !== window);
      if (isFromApp && typeof data === 'string') onMessage(JSON.parse(data) as AppMessage);
    },
    { capture: true },
  );
}
