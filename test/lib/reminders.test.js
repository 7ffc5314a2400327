// These tests run in Europe/Berlin.
import { createI18n } from '@aftersip/mobile/src/i18n/createI18n';
import { MAX_SCHEDULED_REMINDERS, planReminders } from '@aftersip/mobile/src/lib/reminders/plan';
import { reconcileReminders } from '@aftersip/mobile/src/lib/reminders/reconcile';
import { buildDiary } from '../../dev/sample/buildDiary';
import { createMemoryReminders } from '../support/memoryReminders';

const { t } = createI18n('en', String);
const NOW = new Date('2026-06-10T21:00:00+02:00');
const SETTINGS = {
  isOnboarded: true,
  remindRate: true,
  remindWishlist: true,
  remindInactive: false,
};

function buildPlan({ tastings = [], wishlist, settings, now = NOW }) {
  const diary = buildDiary({ drinks: [{ name: 'Harbor IPA', tastings }], wishlist, now });
  return planReminders({
    diary,
    settings: { ...SETTINGS, lastOpenedAt: now.toISOString(), ...settings },
    now,
  });
}

const listDates = (reminders) => reminders.map(({ date }) => date);

describe('planReminders', () => {
  test.each([
    ['an ordinary night', '2026-06-10T21:00:00+02:00', '2026-06-11T10:00:00+02:00'],
    ['the night the clocks go forward', '2026-03-28T21:00:00+01:00', '2026-03-29T10:00:00+02:00'],
    ['the night the clocks go back', '2026-10-24T21:00:00+02:00', '2026-10-25T10:00:00+01:00'],
  ])('an unrated tasting is due at 10:00 after %s', (_description, tastedAt, expected) => {
    const plan = buildPlan({ tastings: [{ tastedAt }], now: new Date(tastedAt) });
    expect(listDates(plan)).toEqual([new Date(expected)]);
  });

  test("one reminder covers all of a day's unrated tastings", () => {
    expect(buildPlan({ tastings: [{}, {}, { rating: 8 }] })).toMatchObject([
      { kind: 'rateSeveral', values: { count: 2 } },
    ]);
  });

  test('a time that has passed is not planned', () => {
    expect(
      buildPlan({ tastings: [{ daysAgo: 1 }], wishlist: [{ name: 'Barolo', daysAgo: 15 }] }),
    ).toEqual([]);
  });

  test('an imported tasting without a date has no reminder', () => {
    const { drinks, tastings } = buildDiary({ drinks: [{ name: 'A', tastings: [{}] }], now: NOW });
    const diary = { drinks, tastings: [{ ...tastings[0], isUndated: true }], wishlist: [] };
    expect(planReminders({ diary, settings: SETTINGS, now: NOW })).toEqual([]);
  });

  test('a wishlist item is due 14 days after it was added', () => {
    expect(listDates(buildPlan({ wishlist: [{ name: 'Barolo' }] }))).toEqual([
      new Date('2026-06-24T21:00:00+02:00'),
    ]);
  });

  test('the inactivity reminder is due 7 days after the last opening', () => {
    expect(listDates(buildPlan({ settings: { remindInactive: true } }))).toEqual([
      new Date('2026-06-17T21:00:00+02:00'),
    ]);
  });

  describe('with 100 wishlist items', () => {
    const wishlist = Array.from({ length: 100 }, (_, index) => ({
      name: index < 50 ? 'Later' : 'Sooner',
      daysAgo: index < 50 ? 10 : 12,
    }));
    const plan = buildPlan({ wishlist, tastings: [{}], settings: { remindInactive: true } });

    test('the plan stays within the system limit', () => {
      expect(plan).toHaveLength(MAX_SCHEDULED_REMINDERS);
    });

    test('the soonest items are planned', () => {
      expect(plan.filter(({ values }) => values.name === 'Sooner')).toHaveLength(50);
    });

    test('the other kinds are not displaced', () => {
      expect(plan.map(({ kind }) => kind)).toEqual(expect.arrayContaining(['rateOne', 'inactive']));
    });
  });
});

describe('reconcileReminders', () => {
  async function applyPlans(...plans) {
    const reminders = createMemoryReminders();
    jest.spyOn(reminders, 'schedule');
    for (const plan of plans) await reconcileReminders(plan, reminders, t);
    return reminders;
  }

  const planWithSwitchOn = buildPlan({ tastings: [{}] });
  const planWithSwitchOff = buildPlan({ tastings: [{}], settings: { remindRate: false } });

  test('an unchanged reminder is not scheduled again', async () => {
    const reminders = await applyPlans(planWithSwitchOn, planWithSwitchOn);
    expect(reminders.schedule).toHaveBeenCalledTimes(1);
  });

  test('turning a switch off cancels its reminders', async () => {
    const reminders = await applyPlans(planWithSwitchOn, planWithSwitchOff);
    expect(await reminders.listScheduled()).toEqual([]);
  });

  test('turning a switch on again restores its reminders', async () => {
    const reminders = await applyPlans(planWithSwitchOn, planWithSwitchOff, planWithSwitchOn);
    expect(await reminders.listScheduled()).toMatchObject([
      { content: { body: 'Rate Harbor IPA while you still remember.' } },
    ]);
  });

  test('a reminder scheduled in New York moves to 10:00 in Berlin', async () => {
    const newYorkPlan = [{ ...planWithSwitchOn[0], date: new Date('2026-06-11T10:00:00-04:00') }];
    const reminders = await applyPlans(newYorkPlan, planWithSwitchOn);
    expect(listDates(await reminders.listScheduled())).toEqual([
      new Date('2026-06-11T10:00:00+02:00'),
    ]);
  });
});
