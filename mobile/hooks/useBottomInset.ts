import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** What covers the bottom of the screen: the floating tab bar inside a tab, the home bar elsewhere. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useContext(BottomTabBarHeightContext) ?? bottom;
}
