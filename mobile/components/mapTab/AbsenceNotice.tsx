import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/ui/Icon';
import { useRefresh } from '@/hooks/useRefresh';
import type { Absence } from '@/services/judgeData';
import { Notice } from './Notice';

const ICONS: Record<Exclude<Absence, 'loading'>, IconName> = {
  empty: 'cloud',
  unsure: 'circle-question',
  offline: 'triangle-exclamation',
  failed: 'triangle-exclamation',
  starting: 'satellite-dish',
};

/** Says why the view shows no detection. */
export function AbsenceNotice({ absence, floating }: { absence: Absence | null; floating?: boolean }) {
  const { t } = useTranslation();
  const { refresh, refreshing } = useRefresh();
  if (!absence || absence === 'loading') return null;
  const canRetry = absence === 'offline' || absence === 'failed';
  return (
    <Notice
      floating={floating}
      icon={ICONS[absence]}
      title={t(`map.absence.${absence}.title`)}
      message={t(`map.absence.${absence}.message`)}
      action={canRetry ? { label: t(refreshing ? 'common.loading' : 'common.retry'), onPress: refresh } : undefined}
    />
  );
}
