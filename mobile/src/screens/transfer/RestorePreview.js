// What a backup will add, and the button that restores it.
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Button, RowGroup, ScreenFooter, ScreenScrollView, SwitchRow } from '../../components/ui';
import { useFormatters } from '../../i18n/FormattersContext';
import { getLocalDay } from '../../lib/dates';
import { restoreBackup } from '../../store/thunks/backup';
import AdditionCounts, { hasAdditions } from './AdditionCounts';
import ChosenFile from './ChosenFile';
import TransferError from './TransferError';

export default function RestorePreview({ transfer, includesSettings, onIncludesSettingsChange }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { formatDate } = useFormatters();
  const { backup, photoUris, updates } = transfer.preview;
  const additions = {
    ...transfer.preview.additions,
    tastings: [...transfer.preview.additions.tastings, ...updates.tastings],
    photos: photoUris,
  };
  const hasDrinkUpdates = updates.drinks.length > 0;
  const commitRestore = (onProgress) =>
    dispatch(restoreBackup(backup, { includesSettings, onProgress }));
  return (
    <>
      <ScreenScrollView gap="lg">
        <TransferError message={transfer.errorMessage} />
        <ChosenFile
          label={t('restore.createdOn', { date: formatDate(getLocalDay(backup.createdAt)) })}
          onPress={transfer.chooseFile}
        />
        <RowGroup>
          <SwitchRow
            icon="settings-outline"
            label={t('restore.settings')}
            hint={t('restore.settingsHint')}
            isOn={includesSettings}
            onChange={onIncludesSettingsChange}
          />
        </RowGroup>
        <AdditionCounts
          additions={additions}
          footnote={hasDrinkUpdates && t('restore.updatedDrinks', { total: updates.drinks.length })}
        />
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={t('restore.submit')}
          disabled={!hasAdditions(additions) && !hasDrinkUpdates && !includesSettings}
          onPress={() => transfer.savePreview(commitRestore)}
        />
      </ScreenFooter>
    </>
  );
}
