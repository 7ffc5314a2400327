// Which reminders should be scheduled, as a pure function of the diary, the settings and the time.
import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { setHours } from 'date-fns/setHours';
import { subDays } from 'date-fns/subDays';
import { findById, findPartitionIndex, groupBy } from '../arrays';
import { getTastingDay } from '../dates';

/** iOS keeps at most 64 pending notifications. Later ones are scheduled as these pass. */
export const MAX_SCHEDULED_REMINDERS = 60;

const RATE_REMINDER_HOUR = 10;
const WISHLIST_REMINDER_DAYS = 14;
const INACTIVE_REMINDER_DAYS = 7;
// The rate reminder of an older tasting has passed in every time zone.
const RATE_LOOKBACK_DAYS = 3;

function planRateReminders({ tastings, drinks }, now) {
  const cutoff = subDays(now, RATE_LOOKBACK_DAYS);
  const recentCount = findPartitionIndex(tastings, ({ tastedAt }) => Date.parse(tastedAt) > cutoff);
  // An imported row without a date only appears to be recent.
  const unratedTastings = tastings
    .slice(0, recentCount)
    .filter(({ rating, isUndated }) => rating === null && !isUndated);

  return [...groupBy(unratedTastings, getTastingDay)].map(([day, dayTastings]) => {
    const id = `rate:${day}`;
    const date = setHours(addDays(parseISO(day), 1), RATE_REMINDER_HOUR);
    if (dayTastings.length > 1) {
      return { id, date, kind: 'rateSeveral', values: { count: dayTastings.length } };
    }
    const [tasting] = dayTastings;
    const { name } = findById(drinks, tasting.drinkId);
    return { id, date, kind: 'rateOne', values: { name }, targetId: tasting.id };
  });
}

function planWishlistReminders(wishlist) {
  return wishlist.map(({ id, name, addedAt }) => ({
    id: `wishlist:${id}`,
    date: addDays(new Date(addedAt), WISHLIST_REMINDER_DAYS),
    kind: 'wishlist',
    values: { name },
    targetId: id,
  }));
}

function planInactiveReminder(lastOpenedAt) {
  const date = addDays(new Date(lastOpenedAt), INACTIVE_REMINDER_DAYS);
  return { id: 'inactive', date, kind: 'inactive', values: {} };
}

/** Returns `{ id, date, kind, values, targetId? }` for each future reminder, soonest first. */
export function planReminders({ diary, settings, now }) {
  if (!settings.isOnboarded) return [];
  const compareDates = (left, right) => left.date - right.date;
  // Wishlist reminders come last, so that a long wishlist cannot displace the other two kinds.
  const reminders = [
    ...(settings.remindInactive ? [planInactiveReminder(settings.lastOpenedAt)] : []),
    ...(settings.remindRate ? planRateReminders(diary, now) : []),
    ...(settings.remindWishlist ? planWishlistReminders(diary.wishlist).sort(compareDates) : []),
  ];
  return reminders
    .filter(({ date }) => date > now)
    .slice(0, MAX_SCHEDULED_REMINDERS)
    .sort(compareDates);
}
