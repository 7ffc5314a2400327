// Validates the install ID and a request's fields. Each refusal names the field at fault.
const { isTodaySomewhere } = require('@aftersip/common/allowance');
const { installIdSchema } = require('@aftersip/common/schemas');

const { ApiError } = require('../lib/errors');

const INSTALL_ID_HEADER = 'X-Install-Id';

/** Returns `input` parsed by `schema`, or throws `invalid_request`. */
function parseInput(schema, input, inputName = 'body') {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  throw new ApiError('invalid_request', `${path.join('.') || inputName}: ${message}`);
}

/** As `parseInput`, and the `localDate` field must be the day of `now` in some time zone. */
function parseDatedInput(schema, input, now) {
  const fields = parseInput(schema, input);
  if (!isTodaySomewhere(fields.localDate, now)) {
    throw new ApiError('invalid_request', 'localDate: Not the current day in any time zone');
  }
  return fields;
}

/** Sets `res.locals.installId` from the request's header. */
function requireInstallId(req, res, next) {
  res.locals.installId = parseInput(installIdSchema, req.get(INSTALL_ID_HEADER), INSTALL_ID_HEADER);
  next();
}

module.exports = { parseDatedInput, parseInput, requireInstallId };
