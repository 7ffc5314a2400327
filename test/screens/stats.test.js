import { screen } from '@testing-library/react-native';
import { startApp } from '../support/phone/renderApp';
import { advanceTime, pressText, returnToApp } from '../support/phone/user';

const AFTER_MIDNIGHT = new Date('2030-06-16T00:00:30+02:00');
const MINUTE_MS = 60_000;

async function openStats(tastings) {
  await startApp({ drinks: [{ name: 'Harbor IPA', tastings }] });
  await pressText('Stats');
}

async function waitPastMidnight() {
  jest.setSystemTime(AFTER_MIDNIGHT);
  await advanceTime(MINUTE_MS);
}

const listCardLabels = () =>
  screen
    .getAllByLabelText(/^(Drinks|Tastings|Spent|Average):/)
    .map(({ props }) => props['aria-label']);

describe('Stats', () => {
  test('shows zeros and the empty state without tastings', async () => {
    await openStats([]);
    expect(listCardLabels()).toEqual(['Drinks: 0', 'Tastings: 0', 'Spent: $0.00', 'Average: 0.0']);
    expect(screen.getByText('No tastings in this period')).toBeOnTheScreen();
  });

  test('counts only the chosen period, in the cards and the chart', async () => {
    await openStats([
      { daysAgo: 40, rating: 4, priceMinor: 900, currency: 'USD' },
      { daysAgo: 5, rating: 8, priceMinor: 650, currency: 'USD' },
    ]);
    await pressText('30 days');
    expect(listCardLabels()).toEqual(['Drinks: 1', 'Tastings: 1', 'Spent: $6.50', 'Average: 8.0']);
    expect(screen.getByLabelText('Beer: 1 tasting')).toBeOnTheScreen();
  });

  test('drops a tasting that leaves the period while the screen is open', async () => {
    await openStats([{ daysAgo: 29.9 }, { daysAgo: 1 }]);
    await pressText('30 days');
    expect(listCardLabels()).toContain('Tastings: 2');
    await waitPastMidnight();
    expect(listCardLabels()).toContain('Tastings: 1');
  });

  test('ends the activity chart on the new day after midnight', async () => {
    await openStats([{ daysAgo: 3 }]);
    await pressText('30 days');
    await waitPastMidnight();
    expect(screen.getByText('Jun 16')).toBeOnTheScreen();
  });
});

describe('Timeline', () => {
  const listDayHeadings = () =>
    screen.getAllByText(/^(Today|Yesterday|.*, 2030)$/).map(({ props }) => props.children);

  beforeEach(async () => {
    await openStats([{ daysAgo: 1 }, { daysAgo: 0.1 }, { daysAgo: 0 }]);
    await pressText('Timeline');
  });

  test('groups tastings by day, newest first', () => {
    expect(listDayHeadings()).toEqual(['Today', 'Yesterday']);
  });

  test('renames its days at midnight', async () => {
    await waitPastMidnight();
    expect(listDayHeadings()).toEqual(['Yesterday', 'Friday, June 14, 2030']);
  });

  test('renames its days as soon as the app returns after midnight', async () => {
    jest.setSystemTime(AFTER_MIDNIGHT);
    await returnToApp();
    expect(listDayHeadings()).toEqual(['Yesterday', 'Friday, June 14, 2030']);
  });
});
