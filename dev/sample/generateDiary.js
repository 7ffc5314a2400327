// A diary of any size, the same for the same seed, spread over ten years.
import { buildDiary } from './buildDiary';
import sample from './sampleDiary.json';

const TASTINGS_PER_DRINK = 5;
const HISTORY_DAYS = 3650;
const DRINKS_PER_PRODUCER = 8;

// The Park-Miller generator.
const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

function createRandom(seed) {
  let state = seed;
  return function generateFraction() {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}

export function generateDiary({ drinkCount, seed = 1, now = new Date() }) {
  const generateFraction = createRandom(seed);
  const chooseFrom = (items) => items[Math.floor(generateFraction() * items.length)];
  const sampleTastings = sample.drinks.flatMap(({ tastings }) => tastings);
  const nameWords = sample.drinks.flatMap(({ name }) => name.split(' '));

  const generateTasting = () => ({
    currency: 'EUR',
    ...chooseFrom(sampleTastings),
    daysAgo: generateFraction() * HISTORY_DAYS,
  });

  const drinks = Array.from({ length: drinkCount }, (_, index) => ({
    ...chooseFrom(sample.drinks),
    name: `${chooseFrom(nameWords)} ${chooseFrom(nameWords)} No. ${index + 1}`,
    producer: `${chooseFrom(nameWords)} Works ${Math.floor(index / DRINKS_PER_PRODUCER / nameWords.length) + 1}`,
    tastings: Array.from({ length: TASTINGS_PER_DRINK }, generateTasting),
  }));
  return buildDiary({ drinks, now });
}
