// The three theme choices, as miniature previews.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import useSaveChange from '../../hooks/useSaveChange';
import { THEME_PREFERENCES } from '../../lib/themePreferences';
import { selectSettings } from '../../store/selectors/device';
import { updateSettings } from '../../store/thunks/settings';
import { borders, createThemedStyles, radii, sizes, spacing } from '../../theme';
import { Icon, Stack, Text, Touchable } from '../ui';
import ThemeMiniature from './ThemeMiniature';

export default function ThemeSelector() {
  const { t } = useTranslation();
  const saveChange = useSaveChange();
  const styles = useStyles();
  const selectedTheme = useSelector(selectSettings).theme;
  return (
    <View role="radiogroup" aria-label={t('settings.theme')} style={styles.group}>
      {THEME_PREFERENCES.map((theme) => (
        <Touchable
          key={theme}
          role="radio"
          aria-checked={theme === selectedTheme}
          onPress={() => saveChange(updateSettings({ theme }))}
          style={styles.option}
        >
          <View style={[styles.preview, theme === selectedTheme && styles.selected]}>
            {theme !== 'dark' && <ThemeMiniature scheme="light" />}
            {theme !== 'light' && <ThemeMiniature scheme="dark" />}
          </View>
          <Stack isRow gap="xs" style={styles.label}>
            {theme === selectedTheme && <Icon name="checkmark-circle" size="sm" color="amberInk" />}
            <Text variant="control" isCentered>
              {t(`themes.${theme}`)}
            </Text>
          </Stack>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { flexDirection: 'row', gap: spacing.md },
  option: { flex: 1, gap: spacing.sm },
  preview: {
    flexDirection: 'row',
    height: sizes.themePreview,
    overflow: 'hidden',
    borderRadius: radii.md,
    borderWidth: borders.thick,
    borderColor: colors.outline,
  },
  selected: { borderColor: colors.amber },
  label: { justifyContent: 'center' },
}));
