// Reads the state that belongs to this device rather than to the diary.
import { refreshAllowance } from '@aftersip/common/allowance';
import { findById } from '../../lib/arrays';
import { getLocalDay } from '../../lib/dates';
import { getRemainingDrinkCapacity, hasPremium } from '../../lib/premium';
import { selectDrinks } from './diary';

export const selectSettings = (state) => state.settings;
export const selectIsOnboarded = (state) => state.settings.isOnboarded;
export const selectEntitlement = (state) => state.entitlement;
export const selectPendingPhotos = (state) => state.pendingPhotos;

/** `quota` is "scans" or "picks". */
export function selectPendingPhotoUri(state, quota) {
  return findById(selectPendingPhotos(state), quota)?.photoUri ?? null;
}

export function selectHasPremium(state, now) {
  return hasPremium(selectEntitlement(state), now);
}

export function selectRemainingDrinkCapacity(state, now) {
  return getRemainingDrinkCapacity(selectEntitlement(state), selectDrinks(state).length, now);
}

/** `quota` is "scans" or "picks". Returns null with Premium, or before the server has answered. */
export function selectRemainingUses(state, quota, now) {
  const { allowance } = selectEntitlement(state);
  if (allowance === null || selectHasPremium(state, now)) return null;
  const { scansLeft, picksLeft } = refreshAllowance(allowance, {
    localDate: getLocalDay(now),
    now,
  });
  return quota === 'scans' ? scansLeft : picksLeft;
}
