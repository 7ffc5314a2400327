// Fills the screen while a file is read or saved.
import { ActivityIndicator, StyleSheet } from 'react-native';
import { ProgressBar, Stack, Text } from '../../components/ui';
import useAnnouncement from '../../hooks/useAnnouncement';
import { spacing, useTheme } from '../../theme';

export default function TransferProgress({ label, fraction }) {
  const { colors } = useTheme();
  useAnnouncement(label);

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
