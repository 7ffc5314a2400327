// The fields of the API's requests.
const { z } = require('zod');

const { MAX_ABV, MAX_CONTEXT_DRINKS, MAX_NAME_LENGTH, MAX_RATING } = require('./limits');
const { PICK_MODES } = require('./picks');

// Lower-cased, so that both spellings of one UUID share a quota.
const installIdSchema = z.guid('Expected a UUID').toLowerCase();
const localDateSchema = z.iso.date('Expected a calendar day as YYYY-MM-DD');
const pickModeSchema = z.enum(PICK_MODES);

// The context only guides the ranking, so long text is truncated and an impossible ABV is treated
// as unknown rather than failing the pick.
const contextTextSchema = z
  .string()
  .trim()
  .overwrite((text) => [...text].slice(0, MAX_NAME_LENGTH).join(''));
const optionalContextTextSchema = contextTextSchema.nullish().transform((text) => text || null);

const contextDrinkSchema = z.object({
  name: contextTextSchema.min(1),
  collection: contextTextSchema.min(1),
  averageRating: z.number().min(0).max(MAX_RATING).nullable().default(null),
  style: optionalContextTextSchema,
  producer: optionalContextTextSchema,
  abv: z
    .number()
    .nullable()
    .default(null)
    .transform((abv) => (abv < 0 || abv > MAX_ABV ? null : abv)),
});

const jsonTextSchema = z.string().transform((text, context) => {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue({ code: 'custom', message: 'Expected JSON' });
    return z.NEVER;
  }
});

const datedRequestSchema = z.object({ localDate: localDateSchema });

const pickRequestSchema = datedRequestSchema.extend({
  mode: pickModeSchema,
  context: jsonTextSchema.pipe(z.array(contextDrinkSchema).max(MAX_CONTEXT_DRINKS)),
  // Multipart encoding turns each line break into CRLF, which must not count as two characters.
  menuText: z
    .string()
    .trim()
    .overwrite((text) => text.replaceAll('\r\n', '\n'))
    .default(''),
});

const purchaseRequestSchema = datedRequestSchema.extend({
  platform: z.enum(['ios', 'android']),
  purchaseToken: z.string().min(1),
});

module.exports = {
  datedRequestSchema,
  installIdSchema,
  pickModeSchema,
  pickRequestSchema,
  purchaseRequestSchema,
};
