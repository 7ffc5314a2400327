// Folds each line that has only quantities ("Pint 6.50", "5.2%") into the line of text above it.

/** Returns the lines that have text. `foldedPrice` and `foldedAbv` come from the lines below. */
function foldQuantityLines(lines) {
  const textLines = [];
  for (const line of lines) {
    const textLine = textLines.at(-1);
    if (line.texts.length > 0) {
      textLines.push({ ...line, foldedPrice: null, foldedAbv: null });
    } else if (textLine) {
      textLine.foldedPrice ??= line.price;
      textLine.foldedAbv ??= line.abv;
      textLine.hasVolume ||= line.hasVolume;
      textLine.rows.push(...line.rows);
    }
  }
  return textLines;
}

module.exports = { foldQuantityLines };
