// The layout of a backup archive, and the sizes to which it may unpack.
import { EMPTY_DIARY } from '../diary/entities';
import { FileError } from '../import/FileError';
import { BYTES_PER_MEGABYTE } from '../import/limits';

export const FORMAT_NAME = 'aftersip-backup';
export const FORMAT_VERSION = 1;
export const MANIFEST_PATH = 'manifest.json';
export const DIARY_TABLE_NAMES = Object.keys(EMPTY_DIARY);

export const MAX_ENTRY_BYTES = 16 * BYTES_PER_MEGABYTE;
/** Holds 50,000 tastings whose notes all have the maximum length, at three bytes a character. */
export const MAX_DIARY_BYTES = 1000 * BYTES_PER_MEGABYTE;
/** Holds that diary and 10,000 photos of the largest size that the app's encoder produces. */
export const MAX_ARCHIVE_BYTES = 40_000 * BYTES_PER_MEGABYTE;

/** Each table is stored as JSON arrays, in parts that are numbered from 1. */
export function getPartPath(tableName, partNumber) {
  return `diary/${tableName}-${partNumber}.json`;
}

export function assertUnpackedSize(byteCount, maxBytes) {
  if (byteCount > maxBytes) {
    throw new FileError('unpacksTooLarge', { limit: maxBytes / BYTES_PER_MEGABYTE });
  }
}
