// Shown after a crash. It uses neither the theme, the store nor the kit: any may be the cause.
import { Pressable, ScrollView, StyleSheet, Text } from 'react-native';
import useServices from '../../hooks/useServices';
import { createI18n } from '../../i18n/createI18n';
import { resolveLanguage } from '../../i18n/languages';
import { palettes, radii, spacing } from '../../theme';
import { buildTypography } from '../../theme/typography';

export default function CrashView() {
  const { system } = useServices();
  const { t } = createI18n(resolveLanguage('system', system.getLocales()), String);
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      <Text role="heading" style={styles.title}>
        {t('startup.crashTitle')}
      </Text>
      <Text style={styles.message}>{t('startup.crashMessage')}</Text>
      <Pressable role="button" onPress={system.restartApp} style={styles.button}>
        <Text style={styles.buttonLabel}>{t('startup.restart')}</Text>
      </Pressable>
    </ScrollView>
  );
}

const colors = palettes.light;
const typography = buildTypography(true);

const styles = StyleSheet.create({
  page: { backgroundColor: colors.page },
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, padding: spacing.xxl },
  title: { ...typography.title, color: colors.ink, textAlign: 'center' },
  message: { ...typography.body, color: colors.secondaryInk, textAlign: 'center' },
  button: { padding: spacing.lg, borderRadius: radii.md, backgroundColor: colors.amber },
  buttonLabel: { ...typography.headline, color: colors.inkOnAmber, textAlign: 'center' },
});
