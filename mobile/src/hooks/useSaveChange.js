// Dispatches a change that needs no form, such as a switch, and shows a toast if saving fails.
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { showToast } from '../components/ui';

/** Returns `saveChange(thunk)`, which resolves with whether the change was saved. */
export default function useSaveChange() {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  return useCallback(
    async (thunk) => {
      try {
        await dispatch(thunk);
        return true;
      } catch {
        showToast(t('errors.saveFailed'), 'error');
        return false;
      }
    },
    [dispatch, t],
  );
}
