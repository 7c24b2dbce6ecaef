import { useNavigation } from '@react-navigation/native';
import { INVENTORY } from '@wildfire-map/core/privacy/inventory';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Screen } from '@/components/ui/Screen';
import { SettingsGroups, type SettingsRow } from '@/components/ui/SettingsGroups';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { useDiagnosticsGroup } from '@/hooks/useDiagnosticsGroup';
import { useFormat } from '@/hooks/useFormat';
import { useStoredItems } from '@/hooks/useStoredItems';
import { clearCachedData } from '@/services/cachedQuery';
import { saveReporter, useReporter } from '@/services/diagnostics/reporterStore';
import { eraseEverything } from '@/services/eraseEverything';
import { i18n } from '@/services/i18n';
import { exportStoredData } from '@/services/local/storedData';
import { shareJson } from '@/services/shareJson';

type Item = (typeof INVENTORY)[number];

const ON_PHONE = INVENTORY.filter(({ destination }) => destination === 'phone');
const SENT = INVENTORY.filter(({ destination }) => destination === 'backend');

const exportData = (): Promise<void> =>
  saveReporter()
    .then(exportStoredData)
    .then((text) => shareJson('wildfire-map-data.json', text))
    .catch(() => showToast({ message: i18n.t('privacy.export.failed') }));

const clearCache = (): Promise<void> =>
  clearCachedData().then(
    () => showToast({ message: i18n.t('privacy.clearCache.done') }),
    () => showToast({ message: i18n.t('privacy.clearCache.failed') }),
  );

const erase = (): Promise<void> =>
  eraseEverything().catch(() => showToast({ message: i18n.t('privacy.erase.failed') }));

export function YourDataScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const stored = useStoredItems();
  const waiting = useReporter((reporter) => (reporter.id ? reporter.waiting.length : null));
  const [isConfirming, setConfirming] = useState(false);

  const reportsRow: SettingsRow = {
    kind: 'screen',
    label: t('privacy.reports.title'),
    value:
      waiting === null ? t('privacy.size.none') : t('privacy.reports.waitingCount', { number: format.number(waiting) }),
    onPress: () => navigation.navigate('Reports'),
  };
  const diagnostics = useDiagnosticsGroup([reportsRow]);

  function sizeOf({ name, storageKey }: Item): string | undefined {
    if (!storageKey) return t('privacy.size.never');
    if (stored === 'loading') return undefined;
    if (stored === 'unreadable') return t('privacy.size.unknown');
    const bytes = stored[name]?.bytes;
    if (!bytes) return t('privacy.size.none');
    if (bytes < 1000) return format.measure(bytes, t('privacy.size.bytes'));
    return bytes < 1e6
      ? format.measure(bytes / 1000, t('privacy.size.kB'))
      : format.measure(bytes / 1e6, t('privacy.size.MB'), 1);
  }

  const rowOf = (item: Item): SettingsRow => ({
    kind: 'screen',
    label: t(`privacy.items.${item.name}.title`),
    value: item.destination === 'phone' ? sizeOf(item) : undefined,
    onPress: () => navigation.navigate('DataItem', { name: item.name }),
  });

  return (
    <Screen>
      <Text>{t('privacy.intro')}</Text>
      <SettingsGroups
        groups={[
          diagnostics,
          { title: t('privacy.groups.phone'), rows: ON_PHONE.map(rowOf) },
          {
            rows: [
              { kind: 'action', label: t('privacy.export.label'), onPress: exportData },
              { kind: 'action', label: t('privacy.clearCache.label'), onPress: clearCache },
              { kind: 'destructive', label: t('privacy.erase.label'), onPress: () => setConfirming(true) },
            ],
          },
          {
            title: t('privacy.groups.requests'),
            footer: t('privacy.groups.requestsFooter'),
            rows: SENT.filter(({ purpose }) => purpose === 'app').map(rowOf),
          },
          { title: t('privacy.groups.reports'), rows: SENT.filter(({ purpose }) => purpose === 'reports').map(rowOf) },
        ]}
      />
      {isConfirming && (
        <ConfirmDialog
          destructive
          title={t('privacy.erase.title')}
          message={t('privacy.erase.message')}
          confirmLabel={t('privacy.erase.confirm')}
          onConfirm={erase}
          onCancel={() => setConfirming(false)}
        />
      )}
    </Screen>
  );
}
