// Asks before a destructive action.
import { useTranslation } from 'react-i18next';
import useServices from './useServices';

/** Returns `requestConfirmation(options)`, which resolves with whether the user agreed. */
export default function useConfirmation() {
  const { t } = useTranslation();
  const { showDialog } = useServices();

  return async function requestConfirmation({
    title,
    message,
    confirmText = t('common.delete'),
    cancelText = t('common.cancel'),
  }) {
    const buttons = [
      { id: 'cancel', text: cancelText, style: 'cancel' },
      { id: 'confirm', text: confirmText, style: 'destructive' },
    ];
    return (await showDialog({ title, message, buttons })) === 'confirm';
  };
}
