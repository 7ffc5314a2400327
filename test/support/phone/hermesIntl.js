// Removes the parts of Intl that Hermes lacks, so that code which needs one fails here too.
import { Platform } from 'react-native';

const HERMES_INTL_MEMBERS = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];

for (const name of Object.getOwnPropertyNames(Intl)) {
  if (!HERMES_INTL_MEMBERS.includes(name)) delete Intl[name];
}

for (const { prototype } of [Intl.DateTimeFormat, Intl.NumberFormat]) {
  delete prototype.formatRange;
  delete prototype.formatRangeToParts;
}

if (Platform.OS === 'ios') delete Intl.NumberFormat.prototype.formatToParts;
