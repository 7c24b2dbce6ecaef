import { SIZE, SPACE } from '@/constants/theme';
import { useBottomInset } from './useBottomInset';

/** The space after the last row of a list on the Map tab, so that it can scroll clear of the controls, also when large text wraps them. */
export const useListEnd = (): number => useBottomInset() + 2 * SIZE.floatingButton + SPACE.xxl;
