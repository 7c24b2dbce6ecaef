import type { NavigationState } from '@react-navigation/native';
import { countUsage } from './record';

let lastTab: string | undefined;

/** Reads the name of the tab and nothing else: a route's parameters can hold a place. */
export function countScreen(state: NavigationState | undefined): void {
  const tabs = state?.routes[0].state;
  const tab = tabs?.routes[tabs.index ?? 0].name;
  if (tab === lastTab) return;
  lastTab = tab;
  if (tab === 'StatisticsTab') countUsage('statisticsOpened');
  if (tab === 'PlacesTab') countUsage('placesOpened');
}
