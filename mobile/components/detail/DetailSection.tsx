import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';

interface DetailSectionProps {
  title: string;
  chips?: ReactNode;
  children: ReactNode;
  testID?: string;
}

/** A titled card of a detail sheet. */
export function DetailSection({ title, chips, children, testID }: DetailSectionProps) {
  return (
    <Card testID={testID}>
      <View style={styles.heading}>
        <Text role="heading" variant="strong">
          {title}
        </Text>
        {chips}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
});
