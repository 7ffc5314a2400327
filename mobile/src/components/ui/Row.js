// A row of a group or a sheet: an icon tile (or `leading`), a label with its hint, and a value.
// A tappable row ends in a chevron unless `trailing` replaces it.
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import Icon from './Icon';
import IconTile from './IconTile';
import Stack from './Stack';
import Text from './Text';
import Touchable from './Touchable';

export default function Row({
  icon,
  leading,
  label,
  hint,
  value,
  trailing,
  isLarge = false,
  isDestructive = false,
  ...props
}) {
  const Container = props.onPress ? Touchable : View;
  const showsChevron = Boolean(props.onPress) && trailing === undefined;
  return (
    <Container
      style={[styles.row, Boolean(hint) && styles.withHint, isLarge && styles.large]}
      {...props}
    >
      {icon && (
        <IconTile icon={icon} size={isLarge ? 'medium' : 'small'} isDestructive={isDestructive} />
      )}
      {leading}
      <Stack grows gap="xxs">
        <Text variant={isLarge ? 'headline' : 'emphasis'} color={isDestructive ? 'error' : 'ink'}>
          {label}
        </Text>
        {Boolean(hint) && (
          <Text variant="detail" color="secondaryInk">
            {hint}
          </Text>
        )}
      </Stack>
      {Boolean(value) && (
        <Text color="secondaryInk" style={styles.value}>
          {value}
        </Text>
      )}
      {showsChevron ? <Icon name="chevron-forward" size="sm" /> : trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  withHint: { paddingVertical: spacing.md },
  large: { minHeight: sizes.sheetRow },
  value: { maxWidth: '40%' },
});
