// Says that the phone is offline or, if it is not, why the last request failed.
import { useTranslation } from 'react-i18next';
import useIsOffline from '../../hooks/useIsOffline';
import { Notice } from '../ui';

export default function RequestNotice({ messageKey, offlineMessage }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (isOffline) {
    return (
      <Notice icon="cloud-offline-outline" title={t('errors.offline')} message={offlineMessage} />
    );
  }
  if (!messageKey || messageKey === 'errors.offline') return null;
  return <Notice isError title={t(messageKey)} />;
}
