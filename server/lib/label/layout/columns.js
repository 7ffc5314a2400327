// Separates the labels in a photo of several bottles, and selects the one that stands out most.
const { isSameReading } = require('../vocabulary/misreadings');
const { compareVertically } = require('./lines');
const { computeVisualWeight } = require('./prominence');
const { NAMING_ROLES } = require('./roles');

/** Returns the groups of `lines` that a vertical gap separates. */
function splitColumns(lines) {
  const columns = [];
  let columnRight = -Infinity;
  for (const line of lines.toSorted((first, second) => first.left - second.left)) {
    if (line.left > columnRight) columns.push([]);
    columns.at(-1).push(line);
    columnRight = Math.max(columnRight, line.right);
  }
  return columns;
}

function findLargestLine(column, role) {
  const [largestLine] = column
    .filter((line) => line.role === role)
    .sort((first, second) => second.fontSize - first.fontSize);
  return largestLine;
}

/** A column with only a title or only a designation is a part of a wide label. */
function isWholeLabel(column) {
  return NAMING_ROLES.every((role) => findLargestLine(column, role));
}

/** A gift box or a second bottle of the same drink can show what `mainColumn` does not. */
function isSameDrink(column, mainColumn) {
  const isRepeated = ({ key }) => mainColumn.some((line) => isSameReading(line.key, key));
  return (
    column.some((line) => line.role === 'title' && isRepeated(line)) &&
    isRepeated(findLargestLine(column, 'designation'))
  );
}

/**
 * Returns the classified `lines` without those of other drinks. The lines of the main label come
 * first, so that its numbers take precedence over those on other packaging.
 */
function selectDrinkLines(lines, pageWidth) {
  const computeWeight = (column) =>
    computeVisualWeight(findLargestLine(column, 'title'), pageWidth);
  const [mainColumn, ...otherColumns] = splitColumns(lines)
    .filter(isWholeLabel)
    .sort((first, second) => computeWeight(second) - computeWeight(first));
  const otherLines = otherColumns.flat();
  const sameDrinkLines = otherColumns
    .filter((column) => isSameDrink(column, mainColumn))
    .flatMap((column) => column.toSorted(compareVertically));
  return [...lines.filter((line) => !otherLines.includes(line)), ...sameDrinkLines];
}

module.exports = { selectDrinkLines };
