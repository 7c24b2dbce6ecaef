import { useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import type { MapFrameProps } from './MapFrameProps';

// The WebView hands an address that is not on this list to the system's browser, without asking the guard below.
const ASK_FOR_EVERY_ADDRESS = ['*'];

export function MapFrame({ html, label, onMessage, onKilled }: MapFrameProps) {
  const webView = useRef<WebView>(null);
  const started = useRef(false);
  const source = useMemo(() => ({ html }), [html]);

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
      onShouldStartLoadWithRequest={({ url }) => !started.current && url === 'about:blank'}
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
