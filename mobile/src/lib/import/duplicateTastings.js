// Finds the tastings of a file that the diary already holds.
import { getWallClockText } from '../dates';
import {
  buildTastingContentKey,
  buildTastingKey,
  buildTastingTimeKey,
  pairByKeys,
} from './pairing';

// A spreadsheet program drops the seconds when it saves a CSV file.
const buildMinuteKey = (tasting) => buildTastingTimeKey(tasting).slice(0, -':ss'.length);
const buildMinuteContentKey = (tasting) =>
  buildMinuteKey(tasting) + buildTastingContentKey(tasting);

const isUndated = (tasting) => tasting.isUndated === true;
const isEdited = ({ updatedAt }) => updatedAt !== undefined;
const hasTimeOfDay = ({ tastedAt }) => !getWallClockText(tastedAt).endsWith('T00:00:00');

/**
 * Returns a Set of `tastings`. Each stored tasting accounts for one of them only, so two identical
 * rows both import, once.
 */
export function findDuplicateTastings(storedTastings, tastings) {
  const pairedTastings = new Set();
  const listUnpaired = (candidates) => candidates.filter((tasting) => !pairedTastings.has(tasting));
  function pairTastings(stored, incoming, keyBuilders) {
    const pairs = pairByKeys(listUnpaired(stored), listUnpaired(incoming), keyBuilders);
    for (const tasting of [...pairs].flat()) pairedTastings.add(tasting);
  }

  const editedTastings = storedTastings.filter(isEdited);
  const datedTastings = tastings.filter((tasting) => !isUndated(tasting));
  const timeKeyBuilders = [buildTastingTimeKey, buildMinuteKey];
  pairTastings(storedTastings, datedTastings, [buildTastingKey, buildMinuteContentKey]);
  // A time of day identifies a tasting even if its content differs.
  pairTastings(storedTastings, datedTastings.filter(hasTimeOfDay), timeKeyBuilders);
  // A day can have several tastings, so it suffices only if an edit explains the difference.
  pairTastings(editedTastings, datedTastings, timeKeyBuilders);

  const undatedTastings = tastings.filter(isUndated);
  pairTastings(storedTastings, undatedTastings, [buildTastingContentKey]);
  pairTastings(editedTastings.filter(isUndated), undatedTastings, [({ drinkId }) => drinkId]);
  return new Set(tastings.filter((tasting) => pairedTastings.has(tasting)));
}
