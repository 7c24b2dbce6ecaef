import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/themedStyles';
import { ColorSquare, type ColorSquareProps } from './ColorSquare';
import { Note } from './Note';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  subtitle?: string;
  square?: ColorSquareProps;
  /** Goes under the subtitle. */
  children?: ReactNode;
}

export function ListRow({ title, subtitle, square, children, style, ...props }: ListRowProps) {
  const styles = useStyles();
  return (
    <Touchable {...props} style={[styles.row, style]}>
      <View style={styles.texts}>
        <Text variant="title">{title}</Text>
        <Note text={subtitle} />
        {children}
      </View>
      {square && <ColorSquare {...square} />}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.md,
    paddingHorizontal: SPACE.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  texts: { flex: 1, gap: 2 },
}));
