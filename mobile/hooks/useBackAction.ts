import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { onBack } from '@/services/onBack';

/** Takes over Android's back button, or Escape on the web, while this screen is in front. The newest taker wins. */
export function useBackAction(action: (() => void) | undefined): void {
  const navigation = useContext(NavigationContext);
  const handle = useEffectEvent((): boolean => {
    if (!action || navigation?.isFocused() === false) return false;
    action();
    return true;
  });
  useEffect(() => onBack(() => handle()), []);
}
