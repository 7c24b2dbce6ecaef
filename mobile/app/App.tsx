import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { I18nextProvider } from 'react-i18next';
import { CrashBoundary } from '@/components/privacy/CrashBoundary';
import { Toast } from '@/components/ui/Toast';
import { useDiagnostics } from '@/hooks/useDiagnostics';
import { useLanguageSync } from '@/hooks/useLanguageSync';
import { useLaunch } from '@/hooks/useLaunch';
import { useTheme } from '@/hooks/useTheme';
import { useIsErasing } from '@/services/eraseEverything';
import { i18n } from '@/services/i18n';
import { keepDataFresh } from '@/services/keepDataFresh';
import { RootNavigator } from './RootNavigator';

void preventAutoHideAsync();

export function App() {
  const { colors } = useTheme();
  const ready = useDiagnostics(useLaunch());
  const isErasing = useIsErasing();
  useLanguageSync();
  useEffect(() => keepDataFresh(), []);
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <I18nextProvider i18n={i18n}>
        <SafeAreaProvider>
          <StatusBar style="auto" />
          <CrashBoundary>{ready && !isErasing && <RootNavigator />}</CrashBoundary>
          <Toast />
        </SafeAreaProvider>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}
