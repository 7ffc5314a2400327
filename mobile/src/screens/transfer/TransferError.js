// Says why an import or a restore failed, if it did.
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/ui';

export default function TransferError({ message }) {
  const { t } = useTranslation();
  return message && <Notice isError title={t('transfer.failed')} message={message} />;
}
