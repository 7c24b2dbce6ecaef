import type { Report } from '@wildfire-map/core/privacy/report';
import { useTranslation } from 'react-i18next';
import { ReportRow } from '@/components/privacy/ReportRow';
import { Button } from '@/components/ui/Button';
import { Group } from '@/components/ui/Group';
import { Screen } from '@/components/ui/Screen';
import { SettingsGroups } from '@/components/ui/SettingsGroups';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { deliver } from '@/services/diagnostics/delivery';
import { useReporter } from '@/services/diagnostics/reporterStore';

function ReportList({ title, empty, reports }: { title: string; empty: string; reports: Report[] }) {
  if (reports.length === 0) return <SettingsGroups groups={[{ title, rows: [{ kind: 'info', label: empty }] }]} />;
  return (
    <Group title={title}>
      {[...reports].reverse().map((report) => (
        <ReportRow key={report.sequence} report={report} />
      ))}
    </Group>
  );
}

export function ReportsScreen() {
  const { t } = useTranslation();
  const { waiting, lastSent } = useReporter();

  async function sendNow(): Promise<void> {
    if (!(await deliver())) showToast({ message: t('privacy.reports.notSent') });
  }

  return (
    <Screen>
      <Text>{t('privacy.reports.intro')}</Text>
      {waiting.length > 0 && <Button variant="secondary" label={t('privacy.reports.sendNow')} onPress={sendNow} />}
      <ReportList title={t('privacy.reports.waiting')} empty={t('privacy.reports.noneWaiting')} reports={waiting} />
      <ReportList title={t('privacy.reports.lastSent')} empty={t('privacy.reports.noneSent')} reports={lastSent} />
    </Screen>
  );
}
