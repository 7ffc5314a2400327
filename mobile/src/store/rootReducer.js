// Combines the slices and tells redux-persist where each is stored.
import { combineReducers, createAction } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';
import diary from './slices/diary';
import entitlement from './slices/entitlement';
import pendingPhotos from './slices/pendingPhotos';
import settings from './slices/settings';

/** Replaces whole slices with those in the payload. */
export const slicesReplaced = createAction('slicesReplaced');

export function createRootReducer({ sqliteStorage, secureStorage }) {
  const combinedReducer = combineReducers({
    diary,
    pendingPhotos,
    settings,
    // Stored beside the install ID, so that it outlives "Delete all data". Secure storage does not
    // accept the colon of the default key prefix.
    entitlement: persistReducer(
      { key: 'entitlement', keyPrefix: '', storage: secureStorage, timeout: 0 },
      entitlement,
    ),
  });

  function reduceState(state, action) {
    if (slicesReplaced.match(action)) return { ...state, ...action.payload };
    return combinedReducer(state, action);
  }

  return persistReducer(
    {
      key: 'root',
      storage: sqliteStorage,
      blacklist: ['entitlement'],
      serialize: false,
      deserialize: false,
      timeout: 0,
    },
    reduceState,
  );
}
