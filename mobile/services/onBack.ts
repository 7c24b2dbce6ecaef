import { BackHandler } from 'react-native';

/** Handlers are asked newest first, until one returns true. Returns the way to unsubscribe. */
export function onBack(handler: () => boolean): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', handler);
  return () => subscription.remove();
}
