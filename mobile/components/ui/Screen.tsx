import type { ReactNode } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DatasetLabel } from '@/components/DatasetLabel';
import { SIZE, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/themedStyles';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useIsLive } from '@/hooks/useIsLive';
import { useLargeText } from '@/hooks/useLargeText';

interface ScreenProps {
  /** False for a screen that holds its own list, which then pads its end with `useBottomInset`. */
  scroll?: boolean;
  /** Pull to refresh. */
  pull?: { refresh: () => void; refreshing: boolean };
  children: ReactNode;
}

/** The body of a screen under a stack's header: clear of the notch and the tab bar, and centred when wide. */
export function Screen({ scroll = true, pull, children }: ScreenProps) {
  const styles = useStyles();
  const { left, right } = useSafeAreaInsets();
  const bottom = useBottomInset();
  const largeText = useLargeText();
  const label = !useIsLive() && (
    <View style={styles.dataset}>
      <DatasetLabel />
    </View>
  );
  const pinLabel = !(scroll && largeText);
  return (
    <View style={[styles.screen, { paddingLeft: left, paddingRight: right }]}>
      {pinLabel && label}
      {scroll ? (
        <ScrollView
          automaticallyAdjustKeyboardInsets
          keyboardShouldPersistTaps="handled"
          refreshControl={pull && <RefreshControl refreshing={pull.refreshing} onRefresh={pull.refresh} />}
          contentContainerStyle={[styles.content, styles.padded, { paddingBottom: bottom + SPACE.xl }]}
        >
          {!pinLabel && label}
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.content, styles.screen]}>{children}</View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  dataset: { alignSelf: 'center', maxWidth: '100%', paddingBottom: SPACE.xs },
  content: { flexGrow: 1, width: '100%', maxWidth: SIZE.content, alignSelf: 'center' },
  padded: { gap: SPACE.xl, padding: SPACE.lg },
}));
