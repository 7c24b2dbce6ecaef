import { StyleSheet } from 'react-native';
import { RADIUS, SHADOW } from '@/constants/theme';

export const floatingStyles = StyleSheet.create({
  card: { maxWidth: '100%', borderRadius: RADIUS.group, overflow: 'hidden', boxShadow: SHADOW },
});
