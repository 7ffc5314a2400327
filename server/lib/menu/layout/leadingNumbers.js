// Finds the numbers that are printed before a name: tap and bin numbers, and prices on the left.
const { getHorizontalGap } = require('./neighbors');

// In text heights.
const MAX_GAP = 4;
const MIN_OVERHANG = 2;

const MIN_MARGIN_NUMBER_COUNT = 3;
const ITEM_NUMBER_PATTERN = /^#?\d{1,4}[.)]?$/;

const isItemNumber = (fragment) => ITEM_NUMBER_PATTERN.test(fragment.text);

/** Returns whether `number` is right-aligned under `upper`, in the column before that of `text`. */
function endsPreviousColumn(number, text, upper) {
  if (!upper) return false;
  return (
    upper.right < text.left + text.height && upper.left < number.left - MIN_OVERHANG * text.height
  );
}

/** Returns a Map from each leading number to the fragment of text that it belongs to. */
function findLeadingNumbers(leftNeighbors, upperNeighbors) {
  const pairs = [...leftNeighbors]
    .map(([text, number]) => ({ text, number, previous: leftNeighbors.get(number) }))
    .filter(({ text, number }) => text.hasWords && number && !number.hasWords)
    .filter(({ text, number }) => getHorizontalGap(number, text) < MAX_GAP)
    .filter(({ text, number }) => !endsPreviousColumn(number, text, upperNeighbors.get(number)));

  // Between two columns a number could belong to either, so the left margin sets the convention.
  const marginNumbers = pairs.filter(({ previous }) => !previous).map(({ number }) => number);
  const itemNumberCount = marginNumbers.filter(isItemNumber).length;
  const priceCount = marginNumbers.filter(
    (number) => number.hasPrice && !isItemNumber(number),
  ).length;
  const isLeading = ({ text, number, previous }) =>
    !previous ||
    ((isItemNumber(number) ? itemNumberCount : priceCount) >= MIN_MARGIN_NUMBER_COUNT &&
      getHorizontalGap(number, text) < getHorizontalGap(previous, number));

  // A number that is centred beside two lines belongs to the upper one, which is set last.
  const leadingPairs = pairs.filter(isLeading).sort((a, b) => b.text.centerY - a.text.centerY);
  return new Map(leadingPairs.map(({ number, text }) => [number, text]));
}

module.exports = { findLeadingNumbers, isItemNumber };
