// The user's preferences.
import { createSlice } from '@reduxjs/toolkit';
import { FALLBACK_CURRENCY } from '../../lib/currencies';

export const DEFAULT_SETTINGS = {
  id: 'settings',
  isOnboarded: false,
  theme: 'system',
  currency: FALLBACK_CURRENCY,
  language: 'system',
  remindRate: true,
  remindWishlist: true,
  remindInactive: true,
  analyticsOn: true,
  lastOpenedAt: null,
};

const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged(settings, { payload }) {
      Object.assign(settings, payload);
    },
  },
});

export const { settingsChanged } = settingsSlice.actions;
export default settingsSlice.reducer;
