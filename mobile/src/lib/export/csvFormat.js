// What the CSV export writes and the importer reads back.
import Papa from 'papaparse';

/** The header of each field, in column order. Headers are English in every language. */
export const CSV_HEADERS = {
  name: 'Name',
  producer: 'Producer',
  collection: 'Collection',
  rating: 'Rating',
  date: 'Date',
  timeZone: 'Time zone',
  price: 'Price',
  currency: 'Currency',
  location: 'Place',
  notes: 'Notes',
  style: 'Style',
  origin: 'Origin',
  abv: 'ABV',
  tags: 'Tags',
  favorite: 'Favourite',
  drinkNumber: 'Aftersip drink number',
};

/**
 * Text that gets an apostrophe in front, so that a spreadsheet does not evaluate it. Text that
 * already has apostrophes there gets one more, which makes the escape reversible.
 */
export const FORMULA_PATTERN = /^'*[=+\-@＝＋－＠\t\r]/;

export function unescapeFormula(text) {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}

/** The cell is itself a CSV row, because a tag can contain a comma. */
export function joinTagNames(names) {
  return Papa.unparse([names]);
}

export function splitTagNames(cell) {
  return cell === '' ? [] : Papa.parse(cell, { delimiter: ',', newline: '\n' }).data.flat();
}
