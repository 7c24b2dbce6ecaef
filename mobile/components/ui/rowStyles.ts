import { StyleSheet } from 'react-native';
import { SIZE, SPACE } from '@/constants/theme';

/** Shared by the rows of a group. */
export const rowStyles = StyleSheet.create({
  row: {
    minHeight: SIZE.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  texts: { flex: 1 },
});
