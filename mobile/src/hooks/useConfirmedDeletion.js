// Asks, then deletes.
import useConfirmation from './useConfirmation';
import useSaveChange from './useSaveChange';

/** Returns `confirmAndDelete(question, thunk)`, which resolves with whether it was deleted. */
export default function useConfirmedDeletion() {
  const requestConfirmation = useConfirmation();
  const saveChange = useSaveChange();

  return async function confirmAndDelete(question, thunk) {
    return (await requestConfirmation(question)) && saveChange(thunk);
  };
}
