// What the importer takes from the user's language and region.
import { normalizeDigits } from '../numberInput';

const PROBE_DAY = '22';

/**
 * `t` translates, and `formatters` is the result of createFormatters. Month names are read in
 * English and in each of `languageTags`.
 */
export function buildImportLocale(t, { formatDayAndMonth, groupSeparator }, languageTags = []) {
  const probeText = normalizeDigits(formatDayAndMonth(`2000-01-${PROBE_DAY}`));
  return {
    fieldLabels: t('fields', { returnObjects: true }),
    collectionLabels: t('collectionNames', { returnObjects: true }),
    groupSeparator,
    languageTags,
    regionDateOrder: probeText.startsWith(PROBE_DAY) ? 'dayFirst' : 'monthFirst',
  };
}
