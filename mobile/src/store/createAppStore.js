// Opens the diary and builds the Redux store over it.
import { configureStore } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { createTaskQueue } from '../lib/taskQueue';
import { openSqliteStorage } from './persistence/sqliteStorage';
import { createRootReducer } from './rootReducer';

/** Resolves with the rehydrated store. Rejects, writing nothing, if the diary is unreadable. */
export async function createAppStore(services) {
  const sqliteStorage = await openSqliteStorage(await services.openDatabase());
  let persistor;

  const extraArgument = {
    services,
    enqueueCommit: createTaskQueue(),
    enqueueReminderSync: createTaskQueue(),
    async flushWrites() {
      await persistor.flush();
      await sqliteStorage.waitForLastWrite().catch((error) => {
        services.analytics.trackEvent('save_failed');
        throw error;
      });
    },
  };

  const store = configureStore({
    reducer: createRootReducer({ sqliteStorage, secureStorage: services.secureStorage }),
    // Both development checks walk the whole state on every action: seconds, in a large diary.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });

  await new Promise((resolve) => {
    persistor = persistStore(store, null, resolve);
  });
  return store;
}
