// Errors that the screens tell apart.

/** A free user's change would take the library past FREE_DRINK_LIMIT. */
export class DrinkLimitError extends Error {
  name = 'DrinkLimitError';
}

/** The stored diary has a format version that this release does not know. */
export class NewerFormatError extends Error {
  name = 'NewerFormatError';
}

/**
 * A request failed. `code` is the API's error code, or one of `offline`, `timeout`, `cancelled`,
 * `unreachable` and `server_error`. `allowance` accompanies `quota_used`.
 */
export class ApiError extends Error {
  name = 'ApiError';

  constructor(code, { allowance = null, cause } = {}) {
    super(`API request failed with code=${code}`, { cause });
    this.code = code;
    this.allowance = allowance;
  }
}

export function ignoreFailure(promise) {
  return promise.catch(() => {});
}
