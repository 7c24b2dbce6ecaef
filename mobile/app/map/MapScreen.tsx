import { Screen } from '@/components/ui/Screen';

export function MapScreen() {
  return <Screen>{null}</Screen>;
}
