import { NEIGHBOURHOOD_ZOOM } from '@wildfire-map/core/cameraToKeep';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/ui/Toast';
import { askLocationPermission, currentPosition } from '@/services/location';
import { moveCamera, openSheet, useMapStore, type MapSheet } from './useMapStore';

/** The only place that asks for the permission, or for the position. From a sheet, it leaves the camera alone. */
export function useLocate(from?: MapSheet): { locate: () => Promise<void>; isLocating: boolean } {
  const { t } = useTranslation();
  const [isLocating, setLocating] = useState(false);

  async function findUser() {
    const permission = await askLocationPermission();
    if (permission !== 'granted') return openSheet({ kind: 'locationHelp', blocked: permission === 'blocked', from });
    const position = await currentPosition();
    if (!position) return showToast({ message: t('map.locate.unavailable') });
    useMapStore.setState(({ positions }) => ({ positions: [position, ...positions] }));
    if (!from) moveCamera({ kind: 'ease', to: { ...position, zoom: NEIGHBOURHOOD_ZOOM } });
  }

  async function locate() {
    if (isLocating) return;
    setLocating(true);
    await findUser().finally(() => setLocating(false));
  }

  return { locate, isLocating };
}
