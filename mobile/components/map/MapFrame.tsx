import { useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import { originOf } from '@/map-page/bridge/pageHtml';
import type { MapFrameProps } from './MapFrameProps';

// The WebView hands an address that is not on this list to the system's browser, without asking the guard below.
const ASK_FOR_EVERY_ADDRESS = ['*'];
const BLANK = 'about:blank';

export function MapFrame({ html, backendUrl, label, onMessage, onKilled }: MapFrameProps) {
  const webView = useRef<WebView>(null);
  const started = useRef(false);
  // Chromium keeps a page with no origin from the local network, so it takes the backend's. Nothing loads from there.
  const baseUrl = originOf(backendUrl) ? new URL('/', backendUrl).href : BLANK;
  const source = useMemo(() => ({ html, baseUrl }), [html, baseUrl]);

  return (
    <WebView
      ref={webView}
      testID="map-frame"
      accessibilityLabel={label}
      source={source}
      style={styles.page}
      containerStyle={StyleSheet.absoluteFill}
      onMessage={({ nativeEvent }) => {
        started.current = true;
        onMessage(nativeEvent.data, (text) => webView.current?.postMessage(text));
      }}
      onContentProcessDidTerminate={onKilled}
      onRenderProcessGone={onKilled}
      originWhitelist={ASK_FOR_EVERY_ADDRESS}
      onShouldStartLoadWithRequest={({ url }) => !started.current && (url === baseUrl || url === BLANK)}
      setSupportMultipleWindows={false}
      allowsLinkPreview={false}
      // The addresses of tiles tell where the user has looked, so none is kept on disk.
      incognito
      cacheEnabled={false}
      domStorageEnabled={false}
      geolocationEnabled={false}
      allowFileAccess={false}
      thirdPartyCookiesEnabled={false}
      textInteractionEnabled={false}
      setBuiltInZoomControls={false}
      textZoom={100}
      scrollEnabled={false}
      bounces={false}
      overScrollMode="never"
      automaticallyAdjustContentInsets={false}
      contentInsetAdjustmentBehavior="never"
    />
  );
}

const styles = StyleSheet.create({ page: { backgroundColor: 'transparent' } });
