import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { SPACE } from '@/constants/theme';
import { setPreferences, usePreferences } from '@/hooks/usePreferences';
import { DisclaimerPoints } from './DisclaimerPoints';

export function FirstLaunchDisclaimer() {
  const { t } = useTranslation();
  const accepted = usePreferences((preferences) => preferences.disclaimerAccepted);
  if (accepted) return null;
  const accept = () => void setPreferences({ disclaimerAccepted: true });
  return (
    <Sheet
      modal
      title={t('disclaimer.welcome')}
      footer={<Button label={t('disclaimer.accept')} onPress={accept} style={styles.accept} />}
    >
      <DisclaimerPoints />
    </Sheet>
  );
}

const styles = StyleSheet.create({ accept: { marginVertical: SPACE.lg } });
