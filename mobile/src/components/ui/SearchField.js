// An inset search pill with a clear button.
import { useTranslation } from 'react-i18next';
import { createThemedStyles, radii, spacing } from '../../theme';
import Icon from './Icon';
import IconButton from './IconButton';
import Input from './Input';
import Stack from './Stack';

export default function SearchField({ label, value, onChangeText, onFocus }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Stack isRow gap="sm" style={styles.pill}>
      <Icon name="search-outline" />
      <Input
        isBare
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChangeText}
        onFocus={onFocus}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          color="secondaryInk"
          label={t('library.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pill: {
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.inset,
  },
  input: { flex: 1 },
}));
