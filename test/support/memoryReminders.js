// The reminder service with its list in memory.

/** `promptAnswer` is what the user answers when the app asks for the permission. */
export function createMemoryReminders({ permission = 'granted', promptAnswer = 'granted' } = {}) {
  const remindersById = new Map();
  const tapListeners = new Set();
  let currentPermission = permission;

  return {
    getPermission: async () => currentPermission,
    setChannelName: async () => {},
    schedule: async (id, date, content) => remindersById.set(id, { id, date, content }),
    cancel: async (id) => remindersById.delete(id),
    cancelAll: async () => remindersById.clear(),
    listScheduled: async () => [...remindersById.values()],

    async requestPermission() {
      if (currentPermission === 'undetermined') currentPermission = promptAnswer;
      return currentPermission;
    },

    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },

    /** Not part of the service: acts as the user changing the system's setting. */
    setPermission(nextPermission) {
      currentPermission = nextPermission;
    },

    /** Not part of the service: acts as the user tapping the reminder `id`. */
    simulateTap(id) {
      tapListeners.forEach((listener) => listener(remindersById.get(id).content));
    },
  };
}
