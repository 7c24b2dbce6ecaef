import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { detectionAt, piecesAt, sceneOf } from '@/map-page/testScenes';
import { MapCanvas } from './MapCanvas';

const mockPosted = [];
let mockMounts = 0;

jest.mock('react-native-webview', () => {
  const { useEffect, useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    WebView: function WebView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ postMessage: (text) => mockPosted.push(JSON.parse(text)) }));
      useEffect(() => void mockMounts++, []);
      return <View {...props} />;
    },
  };
});

const detection = detectionAt(37.5, -6.5);
const look = { ...sceneOf([]).look, backendUrl: 'https://fires.example' };
const scene = sceneOf(piecesAt([detection]), { look });
const webView = () => screen.getByTestId('map-frame').props;
const say = (message) => act(() => webView().onMessage({ nativeEvent: { data: JSON.stringify(message) } }));
const canvas = (props) => <MapCanvas scene={scene} initialCamera={null} label="Map" {...props} />;

beforeEach(() => {
  mockPosted.length = 0;
  mockMounts = 0;
});

it('says nothing until the page is ready, then sends the scene and the waiting move', () => {
  const ref = createRef();
  render(canvas({ ref }));
  ref.current.easeTo({ lat: 1, lon: 2, zoom: 3 });
  expect(mockPosted).toEqual([]);

  say({ type: 'ready' });
  expect(mockPosted.map(({ type }) => type)).toEqual(['start', 'camera']);
  expect(Object.values(mockPosted[0].change.cells)).toEqual([scene.detections.pieces[0].data]);
});

it('hands on taps as whole detections, and drops what the page would not send', () => {
  const onDetectionTap = jest.fn();
  render(canvas({ onDetectionTap }));
  say({ type: 'detectionTap', detection: { ...detection, satellite: 99 } });
  say({ type: 'detectionTap', detection });
  expect(onDetectionTap.mock.calls).toEqual([[expect.objectContaining({ lat: 37.5, confidenceLevel: 'nominal' })]]);
});

it.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])('restores the map after %s', (killed) => {
  render(canvas());
  say({ type: 'ready' });
  say({ type: 'camera', view: { lat: 37, lon: -6, zoom: 9, bbox: [-7, 36, -5, 38], settled: true } });
  act(() => webView()[killed]());
  mockPosted.length = 0;

  const selection = { id: detection.id, lat: 37.5, lon: -6.5 };
  screen.rerender(canvas({ scene: { ...scene, selection } }));
  expect([mockMounts, mockPosted]).toEqual([2, []]);
  say({ type: 'ready' });
  expect(mockPosted).toMatchObject([
    { camera: { lat: 37, lon: -6, zoom: 9 }, change: { slices: { look, selection } } },
  ]);
  expect(Object.values(mockPosted[0].change.cells)).toHaveLength(1);
});

it('gives up on a page that is killed again and again before it draws', () => {
  const onError = jest.fn();
  render(canvas({ onError }));
  for (let kill = 0; kill < 4; kill++) act(() => webView().onRenderProcessGone());
  expect(mockMounts).toBe(4);
  expect(onError.mock.calls).toEqual([[expect.objectContaining({ kind: 'crashed' })]]);
});

it('lets the page reach only the backend, go nowhere, and keep nothing', () => {
  render(canvas());
  const mayLoad = (url) => webView().onShouldStartLoadWithRequest({ url });
  expect(/connect-src [^;]*/.exec(webView().source.html)[0]).toBe('connect-src https://fires.example data: blob:');
  expect(['https://fires.example/', 'https://other.example/', 'tel:1'].map(mayLoad)).toEqual([true, false, false]);
  say({ type: 'ready' });
  expect(mayLoad('https://fires.example/')).toBe(false);
  expect(webView()).toMatchObject({ incognito: true, cacheEnabled: false, allowFileAccess: false });
});
