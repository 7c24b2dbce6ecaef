import { useFontScale } from './useFontScale';

/** True when text is so enlarged that columns and ornaments must give way. */
export const useLargeText = (): boolean => useFontScale() > 1.3;
