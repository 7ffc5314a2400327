// One table per kind of file. `columns` lists each field's headers, best first; any of `markers`
// among a file's headers identifies the source. Case, accents and punctuation do not matter.
import { CSV_HEADERS, unescapeFormula } from '../export/csvFormat';
import { normalizeCell } from './cells';
import SPREADSHEET_COLUMNS from './spreadsheetColumns.json';

const UNTAPPD = {
  id: 'untappd',
  markers: ['rating_score', 'checkin_url', 'checkin_id'],
  cleanCell: normalizeCell,
  collectionName: 'Beer',
  ratingScale: 5,
  isZeroAbvUnknown: true,
  columns: {
    name: ['beer_name', 'Beer'],
    producer: ['brewery_name', 'Brewery'],
    style: ['beer_type', 'Style'],
    country: ['brewery_country', 'Beer Country'],
    abv: ['beer_abv', 'ABV'],
    rating: ['rating_score', 'Score'],
    location: ['venue_name', 'Venue'],
    date: ['created_at', 'Date'],
    notes: ['comment', 'Comments'],
  },
};

const VIVINO = {
  id: 'vivino',
  markers: ['Scan date', 'Regional wine style', 'Link to wine', 'Wishlisted date'],
  cleanCell: normalizeCell,
  collectionName: 'Wine',
  ratingScale: 5,
  columns: {
    name: ['Wine name'],
    vintage: ['Vintage'],
    producer: ['Winery'],
    style: ['Regional wine style'],
    broadStyle: ['Wine type'],
    origin: ['Region'],
    country: ['Country'],
    rating: ['Your rating'],
    price: ['Wine price'],
    location: ['Scan/Review Location'],
    date: ['Scan date'],
    wishlistedDate: ['Wishlisted date'],
    notes: ['Your review'],
    extraNotes: ['Personal Note'],
  },
};

const AFTERSIP = {
  id: 'aftersip',
  markers: [CSV_HEADERS.drinkNumber],
  cleanCell: (text) => unescapeFormula(text.trim()),
  ratingScale: 10,
  hasExactCollectionNames: true,
  columns: Object.fromEntries(
    Object.entries(CSV_HEADERS).map(([field, header]) => [field, [header]]),
  ),
};

function buildSpreadsheetSource(fieldLabels) {
  const labels = { ...fieldLabels, date: fieldLabels.tastedAt };
  const columns = Object.entries(SPREADSHEET_COLUMNS).map(([field, headers]) => [
    field,
    labels[field] ? [...headers, labels[field]] : headers,
  ]);
  return { id: 'spreadsheet', cleanCell: normalizeCell, columns: Object.fromEntries(columns) };
}

/**
 * The last source has no markers and accepts any file. It also recognises `fieldLabels`, the
 * editors' labels in the user's language.
 */
export function listSources(fieldLabels) {
  return [AFTERSIP, UNTAPPD, VIVINO, buildSpreadsheetSource(fieldLabels)];
}
