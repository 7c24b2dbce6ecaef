import { NEIGHBOURHOOD_ZOOM } from '@wildfire-map/core/cameraToKeep';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/ui/Toast';
import { askLocationPermission, currentPosition } from '@/services/location';
import { moveCamera, openSheet, useMapStore } from './useMapStore';

/** The only place that asks for the permission, or for the position. */
export function useLocate(): { locate: () => Promise<void>; isLocating: boolean } {
  const { t } = useTranslation();
  const [isLocating, setLocating] = useState(false);

  async function findUser() {
    const permission = await askLocationPermission();
    if (permission !== 'granted') return openSheet({ kind: 'locationHelp', blocked: permission === 'blocked' });
    const position = await currentPosition();
    if (!position) return showToast({ message: t('map.locate.unavailable') });
    useMapStore.setState(({ positions }) => ({ positions: [position, ...positions] }));
    moveCamera({ kind: 'ease', to: { ...position, zoom: NEIGHBOURHOOD_ZOOM } });
  }

  async function locate() {
    if (isLocating) return;
    setLocating(true);
    await findUser().finally(() => setLocating(false));
  }

  return { locate, isLocating };
}
