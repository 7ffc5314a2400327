// The bar of a pushed or modal screen: a back or close button, a title, and `children` as buttons.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import IconButton from './IconButton';
import Stack from './Stack';
import Text from './Text';

export default function StackHeader({ title, isModal = false, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Stack isRow gap="sm" style={styles.header}>
      <IconButton
        isFilled
        icon={isModal ? 'close' : 'chevron-back'}
        label={isModal ? t('common.close') : t('common.back')}
        onPress={navigation.goBack}
      />
      <Stack grows style={styles.title}>
        {title && (
          <Text role="heading" variant="heading" numberOfLines={2} isCompact>
            {title}
          </Text>
        )}
      </Stack>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md, paddingBottom: spacing.sm },
  title: { paddingStart: spacing.xs },
});
