// Runs a user action at most once at a time, and reports its failure.
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/ui';

/** A failure shows the toast `errorKey`, unless `onError` handles it. */
export default function useAsyncAction(action, { errorKey = 'errors.saveFailed', onError } = {}) {
  const { t } = useTranslation();
  // State changes only at the next render, which is too late to ignore a double tap.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(...actionArguments) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...actionArguments);
    } catch (error) {
      if (onError) onError(error);
      else showToast(t(errorKey), 'error');
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
