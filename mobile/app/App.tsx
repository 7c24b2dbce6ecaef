import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { I18nextProvider } from 'react-i18next';
import { FirstLaunchDisclaimer } from '@/components/disclaimer/FirstLaunchDisclaimer';
import { Toast } from '@/components/ui/Toast';
import { useLanguageSync } from '@/hooks/useLanguageSync';
import { useLaunch } from '@/hooks/useLaunch';
import { useTheme } from '@/hooks/useTheme';
import { i18n } from '@/services/i18n';
import { keepDataFresh } from '@/services/keepDataFresh';
import { RootNavigator } from './RootNavigator';

void preventAutoHideAsync();

export function App() {
  const { colors } = useTheme();
  const ready = useLaunch();
  useLanguageSync();
  useEffect(() => keepDataFresh(), []);
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <I18nextProvider i18n={i18n}>
        <SafeAreaProvider>
          <StatusBar style="auto" />
          {ready && <RootNavigator />}
          {ready && <FirstLaunchDisclaimer />}
          <Toast />
        </SafeAreaProvider>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}
