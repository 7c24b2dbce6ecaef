import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** The backend's address, with no final slash. */
export function apiAddress(): string {
  if (process.env.EXPO_PUBLIC_API_URL) return process.env.EXPO_PUBLIC_API_URL.replace(/\/+$/, '');
  if (Platform.OS === 'web') return window.location.origin;
  // In development the backend runs on the machine that serves the bundle.
  const host = Constants.expoConfig?.hostUri?.replace(/(:\d+)?(\/.*)?$/, '') ?? 'localhost';
  return `http://${host}:${process.env.EXPO_PUBLIC_API_PORT ?? 8080}`;
}
