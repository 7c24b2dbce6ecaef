import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import type { Cached } from '@/hooks/useCachedQuery';
import { useFormat } from '@/hooks/useFormat';

interface LoadNoticeProps {
  query: Cached<{ fetchedAt: string }>;
  unavailable: string;
  now: number;
}

/** Says that a section's data is loading, missing or stale. Nothing when it is fresh. */
export function LoadNotice({ query: { data, state, isRefreshing, retry }, unavailable, now }: LoadNoticeProps) {
  const { t } = useTranslation();
  const format = useFormat();
  if (state === 'fresh') return null;
  if (data) {
    return <Chip tone="warning" icon="clock" label={t('detail.stale', { age: format.age(data.fetchedAt, now) })} />;
  }
  if (state === 'loading') return <Text color="muted">{t('common.loading')}</Text>;
  return (
    <>
      <Text>{unavailable}</Text>
      <Button variant="secondary" label={t('common.retry')} aria-busy={isRefreshing} onPress={retry} />
    </>
  );
}
