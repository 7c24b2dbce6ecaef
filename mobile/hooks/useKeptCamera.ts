import { cameraToKeep } from '@wildfire-map/core/cameraToKeep';
import { WORLD } from '@wildfire-map/core/geo';
import { viewAround } from '@wildfire-map/core/viewAround';
import { useEffect, useState } from 'react';
import { Dimensions } from 'react-native';
import type { Camera } from '@/map-page/bridge/appMessage';
import { cameraStore } from '@/services/local/cameraStore';
import { useMapStore } from './useMapStore';

/** The camera to open on: undefined while it is read, null for the whole world. From then on, it keeps each new view. */
export function useKeptCamera(): Camera | null | undefined {
  const [camera, setCamera] = useState<Camera | null>();

  useEffect(() => {
    void cameraStore.read().then((stored) => {
      const kept = stored.status === 'ok' ? stored.value : null;
      const { width, height } = Dimensions.get('window');
      // The view is worked out here, so that its cells load while the map page starts.
      const view = kept ? { ...kept, bbox: viewAround(kept, width, height) } : { lat: 0, lon: 0, zoom: 0, bbox: WORLD };
      useMapStore.setState({ view: { ...view, settled: false } });
      setCamera(kept);
    });
    return useMapStore.subscribe(({ view, positions }, before) => {
      if (view?.settled && view !== before.view) void cameraStore.save(cameraToKeep(view, positions));
    });
  }, []);

  return camera;
}
