// The largest file that the importer accepts.

export const BYTES_PER_MEGABYTE = 1_000_000;
export const MAX_IMPORT_BYTES = 50 * BYTES_PER_MEGABYTE;
export const MAX_IMPORT_ROWS = 200_000;
