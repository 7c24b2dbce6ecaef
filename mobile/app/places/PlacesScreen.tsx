import { Screen } from '@/components/ui/Screen';

export function PlacesScreen() {
  return <Screen>{null}</Screen>;
}
