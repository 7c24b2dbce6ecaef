import { useWindowDimensions } from 'react-native';

/** How much the user has enlarged text, for layouts that need to make room. */
export const useFontScale = (): number => useWindowDimensions().fontScale;
