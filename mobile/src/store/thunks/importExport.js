// Imports other apps' files and exports CSV. `onProgress` receives a fraction from 0 to 1.
import { getLocalDay } from '../../lib/dates';
import { DrinkLimitError } from '../../lib/errors';
import { buildCsvFiles } from '../../lib/export/buildCsvFiles';
import { keepNewestDrinks } from '../../lib/import/keepNewestDrinks';
import { planImport } from '../../lib/import/planImport';
import { previewImport } from '../../lib/import/previewImport';
import { selectRemainingDrinkCapacity, selectSettings } from '../selectors/device';
import { selectDiary } from '../selectors/diary';
import { diaryActions } from '../slices/diary';
import { commitChange } from './commit';

/** Resolves with the result of previewImport for the current diary. */
export function prepareImport(table, { locale, overrides, onProgress }) {
  return (_dispatch, getState, { services }) => {
    const options = {
      diary: selectDiary(getState()),
      defaultCurrency: selectSettings(getState()).currency,
      generateId: services.generateId,
      now: new Date(),
      locale,
      overrides,
    };
    return previewImport(table, options, onProgress);
  };
}

/**
 * Writes a preview's rows in one transaction. Past the drink limit it throws DrinkLimitError,
 * unless `keepsNewestOnly` is set.
 */
export function commitImport({ source, validRows }, { keepsNewestOnly = false } = {}) {
  // The diary and the entitlement can have changed since the preview, so both are read again.
  function insertRows(dispatch, getState, { services: { generateId } }) {
    const now = new Date();
    const { additions } = planImport(validRows, selectDiary(getState()), { generateId, now });
    const capacity = selectRemainingDrinkCapacity(getState(), now);
    const drinkCount = additions.drinks.length;
    if (drinkCount > capacity && !keepsNewestOnly) {
      throw new DrinkLimitError(`Import of drinkCount=${drinkCount} exceeds capacity=${capacity}`);
    }
    dispatch(diaryActions.entitiesMerged(keepNewestDrinks(additions, capacity)));
  }
  return async (dispatch, _getState, { services }) => {
    await dispatch(commitChange(insertRows));
    services.analytics.trackEvent('import_finished', { source });
  };
}

export function shareCsvExport({ usesDecimalComma = false, onProgress } = {}) {
  return async (_dispatch, getState, { services }) => {
    const files = await buildCsvFiles(selectDiary(getState()), { usesDecimalComma }, onProgress);
    for (const [index, chunks] of files.entries()) {
      const suffix = files.length > 1 ? `-${index + 1}-of-${files.length}` : '';
      const name = `aftersip-tastings-${getLocalDay(new Date())}${suffix}.csv`;
      await services.documents.shareDocument({ name, mimeType: 'text/csv' }, (writeBytes) =>
        chunks.forEach((chunk) => writeBytes(chunk)),
      );
    }
    services.analytics.trackEvent('csv_exported');
  };
}
