// What the cached entitlement permits.
import { FREE_DRINK_LIMIT } from '@aftersip/common/limits';
import { addHours } from 'date-fns/addHours';
import { getLocalDay } from './dates';

const OFFLINE_GRACE_HOURS = 3 * 24;

/** The grace period only matters offline: online, the server clears `premium` at expiry. */
export function hasPremium({ premium, expiresAt }, now) {
  return premium && now <= addHours(new Date(expiresAt), OFFLINE_GRACE_HOURS);
}

/** Returns how many more drinks the library may take; Infinity with Premium. */
export function getRemainingDrinkCapacity(entitlement, drinkCount, now) {
  return hasPremium(entitlement, now) ? Infinity : Math.max(FREE_DRINK_LIMIT - drinkCount, 0);
}

/** Returns the local day on which the used quota "scans" or "picks" is free again, or null. */
export function getNextFreeDay(allowance, quota) {
  if (quota === 'scans') return allowance?.nextScanDate ?? null;
  if (quota === 'picks' && allowance?.nextPickAt) return getLocalDay(allowance.nextPickAt);
  return null;
}
