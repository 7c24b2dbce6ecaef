import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SPACE } from '@/constants/theme';
import { clearCachedData } from '@/services/cachedQuery';

export function CrashNotice({ onRecover }: { onRecover: () => void }) {
  const { t } = useTranslation();
  return (
    <SafeAreaView role="alert" style={styles.fill}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon="triangle-exclamation"
          title={t('privacy.crash.title')}
          message={t('privacy.crash.message')}
          action={{ label: t('privacy.crash.recover'), onPress: onRecover }}
        />
        {/* If a cached reply is the cause, trying again would only meet it again. */}
        <Button
          variant="plain"
          label={t('privacy.crash.clearAndRecover')}
          onPress={() => void clearCachedData().then(onRecover, onRecover)}
        />
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, content: { flexGrow: 1, padding: SPACE.lg } });
