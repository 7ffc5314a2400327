// Formats the result of `summarizeEvents` for a terminal.

const COUNT_WIDTH = 8;
const MAX_LISTED_CRASHES = 20;

function formatLine(total, fields) {
  return [String(total).padStart(COUNT_WIDTH), ...fields].join('  ');
}

function formatUsageLine({ total, name, properties }) {
  const pairs = Object.entries(properties).map(([key, value]) => `${key}=${value}`);
  return formatLine(total, [name, ...pairs]);
}

function formatCrashLine({ total, platform, appVersion, properties }) {
  const { errorClass, isFatal, frames } = properties;
  const severity = isFatal ? 'fatal' : 'non-fatal';
  return formatLine(total, [`${platform} ${appVersion}`, `${severity} ${errorClass}`, ...frames]);
}

function formatSection(title, lines) {
  return lines.length === 0 ? `${title}: none` : [`${title}:`, ...lines].join('\n');
}

function formatSummary({ firstDay, usage, crashes }) {
  const listedCrashes = crashes.slice(0, MAX_LISTED_CRASHES);
  return [
    formatSection(`Events since ${firstDay} (UTC)`, usage.map(formatUsageLine)),
    formatSection('Most frequent crashes', listedCrashes.map(formatCrashLine)),
  ].join('\n\n');
}

module.exports = { formatSummary };
