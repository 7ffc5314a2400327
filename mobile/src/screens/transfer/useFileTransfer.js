// The steps that an import and a restore share: choose a file, preview it, save it.
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/ui';
import useAsyncAction from '../../hooks/useAsyncAction';
import useServices from '../../hooks/useServices';
import { yieldToEventLoop } from '../../lib/import/batches';
import { FileError } from '../../lib/import/FileError';

const PHASES = {
  reading: { labelKey: 'transfer.reading', errorKey: 'fileErrors.unreadable' },
  saving: { labelKey: 'transfer.saving', errorKey: 'errors.saveFailed' },
};

/** `buildPreview(file, onProgress)` resolves with the `preview` of a chosen file. */
export default function useFileTransfer({ buildPreview, successMessage }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { documents, haptics } = useServices();
  const [file, setFile] = useState(null);
  const [preview, setPreview] = useState(null);
  const [phase, setPhase] = useState(null);
  const [fraction, setFraction] = useState(0);
  const [errorMessage, setErrorMessage] = useState(null);
  const [isSaved, setIsSaved] = useState(false);

  useEffect(() => () => file?.release(), [file]);

  // Navigation is blocked until the save ends, so that a failure is always displayed.
  usePreventRemove(phase === PHASES.saving, () => {});

  useEffect(() => {
    if (isSaved && phase === null) navigation.popTo('Tabs', { screen: 'Library' });
  }, [isSaved, navigation, phase]);

  async function runPhase(nextPhase, task) {
    setErrorMessage(null);
    setFraction(0);
    setPhase(nextPhase);
    try {
      await yieldToEventLoop();
      await task();
    } catch (error) {
      const isRefusal = error instanceof FileError;
      if (isRefusal) setPreview(null);
      setErrorMessage(
        isRefusal ? t(`fileErrors.${error.code}`, error.values) : t(nextPhase.errorKey),
      );
    } finally {
      setPhase(null);
    }
  }

  /** `buildNextPreview(onProgress)` resolves with the preview that replaces the current one. */
  function loadPreview(buildNextPreview) {
    return runPhase(PHASES.reading, async () => setPreview(await buildNextPreview(setFraction)));
  }

  async function pickAndPreviewFile() {
    if (phase !== null) return;
    const pickedFile = await documents.pickDocument();
    if (!pickedFile) return;
    setFile(pickedFile);
    setPreview(null);
    await loadPreview((onProgress) => buildPreview(pickedFile, onProgress));
  }

  /** `commitPreview(onProgress)` resolves with null if the user cancelled. */
  function saveAndCloseScreen(commitPreview) {
    return runPhase(PHASES.saving, async () => {
      if ((await commitPreview(setFraction)) === null) return;
      haptics.playSuccess();
      showToast(successMessage);
      setIsSaved(true);
    });
  }

  const [chooseFile] = useAsyncAction(pickAndPreviewFile, { errorKey: PHASES.reading.errorKey });
  const [replacePreview] = useAsyncAction(loadPreview);
  const [savePreview] = useAsyncAction(saveAndCloseScreen);
  return {
    fileName: file?.name,
    preview,
    progress: phase && { label: t(phase.labelKey), fraction },
    isSaving: phase === PHASES.saving,
    errorMessage,
    chooseFile,
    replacePreview,
    savePreview,
  };
}
