// Formats dates, numbers and prices for the device's region, with the Intl features of Hermes.
import { convertToMajorUnits, CURRENCIES } from './currencies';
import { getWallClockText } from './dates';
import { normalizeDigits } from './numberInput';

// A menu price has no currency sign, so a small one keeps its decimals to not look like a rating.
const MIN_WHOLE_MENU_PRICE = 100;

// Intl constructors are slow on Hermes, so each format is built on first use.
function createLazyFormatter(buildFormat) {
  let format;
  return (value) => {
    format ??= buildFormat();
    return format.format(value);
  };
}

// Reading the wall-clock part as UTC and formatting it in UTC shows it unchanged in every zone.
function parseWallClockTime(isoText) {
  const hasTime = isoText.includes('T');
  return new Date(hasTime ? `${getWallClockText(isoText)}Z` : `${isoText}T00:00:00Z`);
}

/** Returns the BCP 47 tag that combines the device's language with its region setting. */
export function getRegionTag({ languageCode, languageScriptCode, languageTag, regionCode }) {
  if (!languageCode || !regionCode) return languageTag;
  return [languageCode, languageScriptCode, regionCode].filter(Boolean).join('-');
}

/** The date formatters take an ISO day or date-time and show it as written, ignoring its offset. */
export function createFormatters(regionTag) {
  function createNumberFormatter(options) {
    return createLazyFormatter(() => new Intl.NumberFormat(regionTag, options));
  }

  function createDateFormatter(options) {
    const formatDate = createLazyFormatter(
      () => new Intl.DateTimeFormat(regionTag, { ...options, timeZone: 'UTC' }),
    );
    return (isoText) => formatDate(parseWallClockTime(isoText));
  }

  function createPriceFormatter(options) {
    const formattersByCurrency = {};
    return (priceMinor, currency) => {
      formattersByCurrency[currency] ??= createNumberFormatter({
        ...options,
        currency,
        minimumFractionDigits: CURRENCIES[currency].minorDigits,
        maximumFractionDigits: CURRENCIES[currency].minorDigits,
      });
      return formattersByCurrency[currency](convertToMajorUnits(priceMinor, currency));
    };
  }

  const formatNumber = createNumberFormatter({ maximumFractionDigits: 6 });
  const formatCents = createNumberFormatter({ minimumFractionDigits: 2 });
  const formatRatio = createNumberFormatter({ style: 'percent', maximumFractionDigits: 2 });

  return {
    groupSeparator: normalizeDigits(formatNumber(100_000)).match(/\D/)?.[0] ?? null,
    formatNumber,
    formatAverage: createNumberFormatter({ minimumFractionDigits: 1, maximumFractionDigits: 1 }),
    formatMenuPrice: (price) =>
      (Number.isInteger(price) && price >= MIN_WHOLE_MENU_PRICE ? formatNumber : formatCents)(
        price,
      ),
    formatPercent: (percent) => formatRatio(percent / 100),
    formatPrice: createPriceFormatter({ style: 'currency' }),
    formatPriceInput: createPriceFormatter({ useGrouping: false }),
    formatDate: createDateFormatter({ day: 'numeric', month: 'short', year: 'numeric' }),
    formatFullDate: createDateFormatter({
      weekday: 'long',
      day: 'numeric',
      month: 'long',
      year: 'numeric',
    }),
    formatDayAndMonth: createDateFormatter({ day: 'numeric', month: 'short' }),
    formatMonth: createDateFormatter({ month: 'short', year: 'numeric' }),
    formatYear: createDateFormatter({ year: 'numeric' }),
    formatTime: createDateFormatter({ hour: 'numeric', minute: '2-digit' }),
  };
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(parts) {
  return parts.filter(Boolean).join(' · ');
}
