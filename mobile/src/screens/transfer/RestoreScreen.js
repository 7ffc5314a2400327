// Chooses a backup, shows what it will add, and merges it into the diary.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { readBackup } from '../../lib/backup/readBackup';
import { selectDrinks } from '../../store/selectors/diary';
import { previewRestore } from '../../store/thunks/backup';
import RestorePreview from './RestorePreview';
import TransferLayout from './TransferLayout';
import useFileTransfer from './useFileTransfer';

export default function RestoreScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  // A new phone takes the backup's settings by default; a phone in use keeps its own.
  const isLibraryEmpty = useSelector(selectDrinks).length === 0;
  const [includesSettings, setIncludesSettings] = useState(isLibraryEmpty);

  async function buildPreview(file, onProgress) {
    const backup = await readBackup(file, onProgress);
    return { backup, ...(await dispatch(previewRestore(backup))) };
  }

  const transfer = useFileTransfer({ buildPreview, successMessage: t('restore.done') });
  const introduction = {
    icon: 'archive-outline',
    title: t('restore.introTitle'),
    message: t('restore.introMessage'),
  };
  return (
    <TransferLayout title={t('restore.title')} introduction={introduction} transfer={transfer}>
      <RestorePreview
        transfer={transfer}
        includesSettings={includesSettings}
        onIncludesSettingsChange={setIncludesSettings}
      />
    </TransferLayout>
  );
}
