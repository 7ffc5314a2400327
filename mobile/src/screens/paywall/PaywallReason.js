// Why the Paywall opened and, for a used allowance, when the next use is free.
import { FREE_DRINK_LIMIT } from '@aftersip/common/limits';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Icon, Text } from '../../components/ui';
import { useFormatters } from '../../i18n/FormattersContext';
import { getNextFreeDay } from '../../lib/premium';
import { selectEntitlement } from '../../store/selectors/device';
import { radii, spacing, useTheme } from '../../theme';

export default function PaywallReason({ trigger }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { colors } = useTheme();
  const nextFreeDay = getNextFreeDay(useSelector(selectEntitlement).allowance, trigger);
  const values = { limit: FREE_DRINK_LIMIT, date: nextFreeDay ? formatDate(nextFreeDay) : '' };
  return (
    <LinearGradient colors={[colors.amberHighlight, colors.amber]} style={styles.panel}>
      <Icon name="diamond-outline" size="xl" color="inkOnAmber" />
      <Text role="heading" variant="title" color="inkOnAmber">
        {t(`premium.triggers.${trigger}.title`, values)}
      </Text>
      <Text color="inkOnAmber">{t(`premium.triggers.${trigger}.message`, values)}</Text>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm, padding: spacing.xl, borderRadius: radii.xl },
});
