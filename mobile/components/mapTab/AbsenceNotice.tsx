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

interface AbsenceNoticeProps {
  absence: Absence | null;
  /** Whose wording to use. */
  tab?: 'map' | 'statistics';
  floating?: boolean;
}

/** Says why no detection is shown. */
export function AbsenceNotice({ absence, tab = 'map', floating }: AbsenceNoticeProps) {
  const { t } = useTranslation();
  const { refresh, refreshing } = useRefresh();
  if (!absence || absence === 'loading') return null;
  const canRetry = absence === 'offline' || absence === 'failed';
  return (
    <Notice
      floating={floating}
      icon={ICONS[absence]}
      title={t(`${tab}.absence.${absence}.title`)}
      message={t(`${tab}.absence.${absence}.message`)}
      action={canRetry ? { label: t(refreshing ? 'common.loading' : 'common.retry'), onPress: refresh } : undefined}
    />
  );
}
