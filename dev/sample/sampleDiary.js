// A small, believable diary for screenshots and for trying the app. Its drinks and places are
// invented, and its dates are relative to today.
import { getLocalDay } from '@aftersip/mobile/src/lib/dates';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';
import { buildDiary } from './buildDiary';
import sample from './sampleDiary.json';

function resolveTasting({ daysAgo, time, ...fields }) {
  const day = getLocalDay(subDays(new Date(), daysAgo));
  return { currency: 'EUR', tastedAt: formatISO(parseISO(`${day}T${time}`)), ...fields };
}

export function buildSampleDiary() {
  const drinks = sample.drinks.map((drink) => ({
    ...drink,
    tastings: drink.tastings.map(resolveTasting),
  }));
  return buildDiary({ drinks, wishlist: sample.wishlist });
}
