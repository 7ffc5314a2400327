// A message that stays on screen until its cause is gone. `children` are its buttons.
import useAnnouncement from '../../hooks/useAnnouncement';
import { createThemedStyles, radii, spacing } from '../../theme';
import Icon from './Icon';
import Stack from './Stack';
import Text from './Text';

export default function Notice({
  icon = 'alert-circle-outline',
  title,
  message,
  isError,
  children,
}) {
  const styles = useStyles();
  const color = isError ? 'error' : 'amberInk';
  useAnnouncement(title);

  return (
    <Stack role="alert" gap="sm" style={[styles.notice, isError && styles.error]}>
      <Stack isRow>
        <Icon name={icon} color={color} />
        <Stack grows gap="xxs">
          <Text variant="emphasis" color={color}>
            {title}
          </Text>
          {message && <Text variant="detail">{message}</Text>}
        </Stack>
      </Stack>
      {children}
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  notice: { padding: spacing.md, borderRadius: radii.md, backgroundColor: colors.amberWash },
  error: { backgroundColor: colors.errorWash },
}));
