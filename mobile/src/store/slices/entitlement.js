// The server's most recent answer about Premium and the free allowance.
import { createSlice } from '@reduxjs/toolkit';

const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: { premium: false, expiresAt: null, lastVerifiedAt: null, allowance: null },
  reducers: {
    entitlementReceived(entitlement, { payload }) {
      Object.assign(entitlement, payload);
    },
    allowanceReceived(entitlement, { payload }) {
      entitlement.allowance = payload;
      // The server counts only for free installs, so a count means that Premium has ended.
      if (payload.picksLeft !== null) entitlement.premium = false;
    },
  },
});

export const { allowanceReceived, entitlementReceived } = entitlementSlice.actions;
export default entitlementSlice.reducer;
