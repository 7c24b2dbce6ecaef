import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import { locationPermission, type LocationPermission } from '@/services/location';

/** Read without prompting, whenever the screen or the app comes to the front. */
export function useLocationPermission(): LocationPermission | undefined {
  const [permission, setPermission] = useState<LocationPermission>();
  useFocusEffect(
    useCallback(() => {
      const read = () => void locationPermission().then(setPermission);
      read();
      const returning = AppState.addEventListener('change', read);
      return () => returning.remove();
    }, []),
  );
  return permission;
}
