// Maps the persisted Redux state to the entities of each table, and back.
import { EMPTY_DIARY } from '../../lib/diary/entities';
import { sortTastings } from '../../lib/diary/tastingOrder';
import { DEFAULT_SETTINGS } from '../slices/settings';

export const TABLE_NAMES = [...Object.keys(EMPTY_DIARY), 'pending_photos', 'settings'];

export function convertStateToTables({ diary, pendingPhotos, settings }) {
  return {
    ...diary,
    pending_photos: pendingPhotos,
    // The database stays empty until onboarding ends, and is empty again after "Delete all data".
    settings: settings.isOnboarded ? [settings] : [],
  };
}

export function convertTablesToState({ pending_photos: pendingPhotos, settings, ...diary }) {
  return {
    diary: { ...diary, tastings: sortTastings(diary.tastings) },
    pendingPhotos,
    settings: { ...DEFAULT_SETTINGS, ...settings[0] },
  };
}
