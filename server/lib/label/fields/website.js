// Reads a label's web address or social media handle, which is named after the producer.
const TOP_LEVEL_DOMAINS =
  'com|co|net|org|eu|beer|coffee|wine|at|be|ca|ch|cl|cz|de|dk|es|fr|ie|it|nl|pl|pt|se';
const WEB_ADDRESS_PATTERN = new RegExp(
  String.raw`(?:https?://|[\w.]+@)?(?:www\.?)?(?<domain>[\w-]{5,})\.(?:${TOP_LEVEL_DOMAINS})(?:[./]\S*|$|(?<=com)\b)|(?<!\S)@(?<handle>\w{5,})`,
  'gi',
);
const FIRM_PATTERN =
  /^([a-z-]{3,}?)-?(beer|brewery|brewing|cellars|cider|coffee|distillery|roasters|spirits|teas?|vineyards|winery|wines?)(?:co|company|roasters)?$/i;

/** Returns the name in the first web address of `lines`, as "ternbeer" in ternbeer.com, or null. */
function findSiteName(lines) {
  const [match] = lines.flatMap(({ text }) => [...text.matchAll(WEB_ADDRESS_PATTERN)]);
  return match ? (match.groups.domain ?? match.groups.handle) : null;
}

/** Returns "tern beer" for the `siteName` "ternbeer", or null if it does not end with a trade. */
function parseFirmName(siteName) {
  const [, name, trade] = FIRM_PATTERN.exec(siteName) ?? [];
  return name ? `${name.replaceAll('-', ' ')} ${trade}` : null;
}

function removeWebAddresses(text) {
  return text.replace(WEB_ADDRESS_PATTERN, ' ');
}

module.exports = { findSiteName, parseFirmName, removeWebAddresses };
