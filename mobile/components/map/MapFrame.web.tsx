import { useEffectEvent, useLayoutEffect, useRef, type CSSProperties } from 'react';
import type { MapFrameProps } from './MapFrameProps';

const FILL: CSSProperties = { position: 'absolute', inset: 0, width: '100%', height: '100%', border: 0 };

export function MapFrame({ html, label, onMessage }: MapFrameProps) {
  const frame = useRef<HTMLIFrameElement>(null);

  const listen = useEffectEvent(({ source, data }: MessageEvent) => {
    const page = frame.current?.contentWindow;
    // A sandboxed page has no origin to name.
    if (page && source === page) onMessage(data, (text) => page.postMessage(text, '*'));
  });

  useLayoutEffect(() => {
    const listener = (event: MessageEvent): void => listen(event);
    window.addEventListener('message', listener);
    return () => window.removeEventListener('message', listener);
  }, []);

  return (
    <iframe ref={frame} data-testid="map-frame" title={label} srcDoc={html} sandbox="allow-scripts" style={FILL} />
  );
}
