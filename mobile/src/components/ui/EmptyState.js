// Says why there is nothing to show; `children` are the buttons for what to do next.
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import IconTile from './IconTile';
import Stack from './Stack';
import Text from './Text';

export default function EmptyState({ icon, title, message, children }) {
  return (
    <Stack gap="lg" style={styles.container}>
      <IconTile icon={icon} size="large" />
      <Stack gap="sm" style={styles.fullWidth}>
        <Text role="heading" variant="heading" isCentered>
          {title}
        </Text>
        <Text color="secondaryInk" isCentered>
          {message}
        </Text>
      </Stack>
      {children && (
        <Stack gap="sm" style={styles.fullWidth}>
          {children}
        </Stack>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  fullWidth: { alignSelf: 'stretch' },
});
