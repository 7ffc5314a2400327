// The first launch: a welcome, then the currency, the theme and the reminders.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import PrivacyGroup from '../../components/settings/PrivacyGroup';
import ReminderSwitches from '../../components/settings/ReminderSwitches';
import ThemeSelector from '../../components/settings/ThemeSelector';
import {
  Button,
  IconButton,
  ProgressBar,
  Screen,
  ScreenFooter,
  ScreenScrollView,
  Stack,
  Text,
} from '../../components/ui';
import useHardwareBack from '../../hooks/useHardwareBack';
import { sizes, spacing } from '../../theme';
import CurrencyStep from './CurrencyStep';
import useOnboarding from './useOnboarding';
import WelcomeStep from './WelcomeStep';
import WelcomeArtwork from './WelcomeArtwork';

const STEPS = ['welcome', 'currency', 'theme', 'reminders'];

export default function OnboardingScreen() {
  const { t } = useTranslation();
  const { currency, setCurrency, finishOnboarding } = useOnboarding();
  const [stepIndex, setStepIndex] = useState(0);
  const step = STEPS[stepIndex];
  const showPreviousStep = () => setStepIndex(stepIndex - 1);

  useHardwareBack(stepIndex > 0, showPreviousStep);

  return (
    <Screen>
      <Stack isRow style={styles.header}>
        {stepIndex > 0 && (
          <IconButton
            isFilled
            icon="chevron-back"
            label={t('common.back')}
            onPress={showPreviousStep}
          />
        )}
        <Stack grows>
          <ProgressBar
            label={t('onboarding.progress', { step: stepIndex + 1, total: STEPS.length })}
            fraction={(stepIndex + 1) / STEPS.length}
          />
        </Stack>
      </Stack>
      <ScreenScrollView key={step}>
        {step === 'welcome' && <WelcomeArtwork />}
        <Stack gap="sm">
          <Text role="heading" variant="largeTitle">
            {t(`onboarding.${step}.title`)}
          </Text>
          <Text color="secondaryInk">{t(`onboarding.${step}.message`)}</Text>
        </Stack>
        {step === 'welcome' && <WelcomeStep />}
        {step === 'currency' && <CurrencyStep currency={currency} onChange={setCurrency} />}
        {step === 'theme' && <ThemeSelector />}
        {step === 'reminders' && (
          <>
            <ReminderSwitches />
            <PrivacyGroup />
          </>
        )}
      </ScreenScrollView>
      <ScreenFooter>
        {step === 'reminders' ? (
          <>
            <Button
              label={t('settings.allowNotifications')}
              onPress={() => finishOnboarding({ shouldRequestPermission: true })}
            />
            <Button
              variant="plain"
              label={t('onboarding.notNow')}
              onPress={() => finishOnboarding({ shouldRequestPermission: false })}
            />
          </>
        ) : (
          <Button label={t('common.continue')} onPress={() => setStepIndex(stepIndex + 1)} />
        )}
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    height: sizes.touchTarget,
    marginHorizontal: spacing.gutter,
    marginVertical: spacing.md,
  },
});
