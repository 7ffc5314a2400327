// Fills the screen while a file is read or saved.
import { useEffect } from 'react';
import { AccessibilityInfo, ActivityIndicator, StyleSheet } from 'react-native';
import { ProgressBar, Stack, Text } from '../../components/ui';
import { spacing, useTheme } from '../../theme';

export default function TransferProgress({ label, fraction }) {
  const { colors } = useTheme();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(label);
  }, [label]);

  return (
    <Stack grows gap="lg" style={styles.container}>
      <ActivityIndicator aria-hidden size="large" color={colors.amber} />
      <Text variant="headline" isCentered>
        {label}
      </Text>
      <ProgressBar label={label} fraction={fraction} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center', padding: spacing.xxl },
});
