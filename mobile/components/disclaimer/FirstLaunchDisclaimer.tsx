import { useIsFocused, useNavigation } from '@react-navigation/native';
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
  const navigation = useNavigation();
  // It steps aside while "Your data" is read, and is back afterwards.
  const isFocused = useIsFocused();
  if (accepted || !isFocused) return null;
  const accept = () => void setPreferences({ disclaimerAccepted: true });
  return (
    <Sheet
      modal
      title={t('disclaimer.welcome')}
      footer={<Button label={t('disclaimer.accept')} onPress={accept} style={styles.accept} />}
    >
      <DisclaimerPoints />
      <Button
        role="link"
        variant="plain"
        icon="shield-halved"
        label={t('privacy.title')}
        onPress={() => navigation.navigate('YourData')}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ accept: { marginVertical: SPACE.lg } });
