import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DisclaimerPoints } from '@/components/disclaimer/DisclaimerPoints';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE } from '@/constants/theme';

/** The footer of a detail sheet. A tap opens the full disclaimer. */
export function DisclaimerLine({ text }: { text?: string }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable onPress={() => setOpen(true)} style={styles.line}>
        <Text variant="caption" color="muted" style={styles.text}>
          {text ?? t('disclaimer.line')}{' '}
          <Text variant="caption" color="link" style={styles.link}>
            {t('disclaimer.open')}
          </Text>
        </Text>
        <Icon name="chevron-right" size={13} />
      </Touchable>
      {open && (
        <Sheet modal title={t('disclaimer.title')} onClose={() => setOpen(false)}>
          <DisclaimerPoints />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.sm },
  text: { flex: 1 },
  link: { textDecorationLine: 'underline' },
});
