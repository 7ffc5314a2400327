// Shown in place of the app when the stored diary cannot be opened.
import { useTranslation } from 'react-i18next';
import { NewerFormatError } from '../../lib/errors';
import { Button, EmptyState, Screen, ScreenScrollView } from '../ui';

export default function UnreadableDiaryView({ error, onRetry }) {
  const { t } = useTranslation();
  const isNewerFormat = error instanceof NewerFormatError;
  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState
          icon="lock-closed-outline"
          title={t('startup.unreadableTitle')}
          message={isNewerFormat ? t('startup.newerFormatMessage') : t('startup.unreadableMessage')}
        >
          <Button label={t('common.retry')} onPress={onRetry} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
