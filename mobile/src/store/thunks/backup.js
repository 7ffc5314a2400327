// Backs up and restores the whole diary. `onProgress` receives a fraction from 0 to 1.
import { planRestore } from '../../lib/backup/planRestore';
import { writeBackup } from '../../lib/backup/writeBackup';
import { getLocalDay } from '../../lib/dates';
import { yieldToEventLoop } from '../../lib/import/batches';
import { selectSettings } from '../selectors/device';
import { selectDiary, selectDrinks } from '../selectors/diary';
import { diaryActions } from '../slices/diary';
import { settingsChanged } from '../slices/settings';
import { commitChange } from './commit';
import { releasePhotos } from './photos';

const listPhotoUris = (drinks) => drinks.map(({ photoUri }) => photoUri).filter(Boolean);

/** Rejects and shares nothing if "Delete all data" runs before the archive is complete. */
export function shareBackup(onProgress) {
  return async (_dispatch, getState, { services: { analytics, documents, photos } }) => {
    const now = new Date();
    const content = { diary: selectDiary(getState()), settings: selectSettings(getState()), now };

    function assertLibraryExists() {
      const drinkCount = content.diary.drinks.length;
      if (drinkCount > 0 && selectDrinks(getState()).length === 0) {
        throw new Error(`Library with drinkCount=${drinkCount} was deleted during the backup`);
      }
    }

    // One missing photo file must not prevent a backup of everything else.
    const readPhoto = (photoUri) =>
      photos.readPhoto(photoUri).catch(async (error) => {
        assertLibraryExists();
        if ((await photos.listPhotos()).includes(photoUri)) throw error;
        return null;
      });

    async function writeContent(writeBytes) {
      await writeBackup(content, { readPhoto, writeBytes, onProgress });
      assertLibraryExists();
    }

    const name = `aftersip-backup-${getLocalDay(now)}.zip`;
    await documents.shareDocument({ name, mimeType: 'application/zip' }, writeContent);
    analytics.trackEvent('backup_created');
  };
}

/** `backup` is the result of readBackup. Resolves with `{ additions, updates, photoUris }`. */
export function previewRestore(backup) {
  return async (_dispatch, getState, { services }) => {
    const storedUris = new Set(await services.photos.listPhotos());
    const diary = selectDiary(getState());
    const { additions, updates } = planRestore(diary, backup.diary);
    const usedUris = new Set(
      listPhotoUris([...diary.drinks, ...additions.drinks, ...updates.drinks]),
    );
    const photoUris = listPhotoUris(backup.diary.drinks).filter(
      (photoUri) => usedUris.has(photoUri) && !storedUris.has(photoUri),
    );
    return { additions, updates, photoUris };
  };
}

function mergeBackup({ diary, preferences }, includesSettings) {
  return (dispatch, getState) => {
    const { additions, updates } = planRestore(selectDiary(getState()), diary);
    const entitiesByTable = { ...additions };
    for (const [tableName, entities] of Object.entries(updates)) {
      entitiesByTable[tableName] = [...additions[tableName], ...entities];
    }
    dispatch(diaryActions.entitiesMerged(entitiesByTable));
    if (!includesSettings) return;
    // An opt-out on either side stays in force.
    const analyticsOn = preferences.analyticsOn && selectSettings(getState()).analyticsOn;
    dispatch(settingsChanged({ ...preferences, analyticsOn }));
  };
}

/** Merges `backup` in one transaction, regardless of the drink limit. A failure changes nothing. */
export function restoreBackup(backup, { includesSettings = false, onProgress } = {}) {
  return async (dispatch, getState, { services }) => {
    const previousUris = listPhotoUris(selectDrinks(getState()));
    const { photoUris } = await dispatch(previewRestore(backup));
    try {
      // Photos come first, so that no committed row refers to a missing file.
      for (const [index, photoUri] of photoUris.entries()) {
        await services.photos.writePhoto(photoUri, await backup.readPhoto(photoUri));
        onProgress?.((index + 1) / photoUris.length);
        await yieldToEventLoop();
      }
      await dispatch(commitChange(mergeBackup(backup, includesSettings)));
    } finally {
      await dispatch(releasePhotos([...previousUris, ...photoUris]));
    }
    services.analytics.trackEvent('backup_restored');
  };
}
