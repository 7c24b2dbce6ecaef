import { useTranslation } from 'react-i18next';
import type { SettingsGroup, SettingsRow } from '@/components/ui/SettingsGroups';
import { optIn, optOut } from '@/services/diagnostics/consent';
import { useReporter } from '@/services/diagnostics/reporterStore';

/** The opt-in with what it means, and any erasure that is still pending, above `moreRows`. */
export function useDiagnosticsGroup(moreRows: SettingsRow[]): SettingsGroup {
  const { t } = useTranslation();
  const isOn = useReporter(({ id }) => id !== null);
  const isErasing = useReporter(({ pendingErasures }) => pendingErasures.length > 0);
  const pending: SettingsRow = { kind: 'info', label: t('privacy.erasure.pending'), note: t('privacy.erasure.note') };
  return {
    footer: t('privacy.optIn.meaning'),
    rows: [
      {
        kind: 'switch',
        label: t('privacy.optIn.label'),
        value: isOn,
        onChange: (on) => void (on ? optIn() : optOut()),
      },
      ...(isErasing ? [pending] : []),
      ...moreRows,
    ],
  };
}
