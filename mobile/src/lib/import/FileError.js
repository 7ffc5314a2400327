// The error with which an import or a restore refuses a whole file.

/** `code` names a translation under `fileErrors`, and `values` fills its placeholders. */
export class FileError extends Error {
  name = 'FileError';

  constructor(code, { cause, ...values } = {}) {
    super(`File refused with code=${code}, values=${JSON.stringify(values)}`, { cause });
    this.code = code;
    this.values = values;
  }
}
