// Shown while the server reads, with a way to cancel.
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import useAnnouncement from '../../hooks/useAnnouncement';
import { useTheme } from '../../theme';
import { Button, Card, Skeleton, Stack, Text } from '../ui';

export default function ReadingProgress({ message, onCancel }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  useAnnouncement(message);
  return (
    <Card>
      <Stack isRow>
        <ActivityIndicator aria-hidden color={colors.amberInk} />
        <Text variant="headline">{message}</Text>
      </Stack>
      <Skeleton width="85%" />
      <Skeleton width="55%" />
      <Button isSmall variant="secondary" label={t('common.cancel')} onPress={onCancel} />
    </Card>
  );
}
