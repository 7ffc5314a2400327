import { FREE_DRINK_LIMIT } from '@aftersip/common/limits';
import { screen } from '@testing-library/react-native';
import { readStoredState, startApp } from '../support/phone/renderApp';
import { advanceTime, enterDrink, pressLabel, pressText, settleApp } from '../support/phone/user';

const SUBSCRIBE_TEXT = 'Subscribe for €2.99 a month';
const PENDING_APPROVAL_DELAY_MS = 5000;

describe('the drink limit', () => {
  async function saveDrinkPastLimit() {
    const drinks = Array.from({ length: FREE_DRINK_LIMIT }, (_, index) => ({
      name: `Lager ${index}`,
    }));
    const services = await startApp({ drinks });
    await enterDrink('Harbor IPA');
    await pressText('Save');
    return services;
  }

  test('keeps what was typed, unsaved, when the Paywall is closed', async () => {
    const services = await saveDrinkPastLimit();
    expect(screen.getByText('Make room for more drinks')).toBeOnTheScreen();
    await pressLabel('Close');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Harbor IPA');
    expect((await readStoredState(services)).diary.drinks).toHaveLength(FREE_DRINK_LIMIT);
  });

  test('resumes the save after a purchase', async () => {
    const services = await saveDrinkPastLimit();
    await pressText(SUBSCRIBE_TEXT);
    expect(screen.getByText('New tasting')).toBeOnTheScreen();
    expect((await readStoredState(services)).diary.drinks).toHaveLength(FREE_DRINK_LIMIT + 1);
  });
});

describe('Paywall', () => {
  async function openPaywall() {
    await pressText('Settings');
    await pressText('Get Premium');
  }

  async function pressSubscribe(purchaseOutcome) {
    await startApp({ purchaseOutcome });
    await openPaywall();
    await pressText(SUBSCRIBE_TEXT);
  }

  test('shows a store error', async () => {
    await pressSubscribe('error');
    expect(screen.getByText(/store couldn’t complete that/)).toBeOnTheScreen();
  });

  test('stays open without an error after a cancelled purchase', async () => {
    await pressSubscribe('cancelled');
    expect(screen.getByText(SUBSCRIBE_TEXT)).toBeOnTheScreen();
    expect(screen.queryByText(/store couldn’t complete that/)).toBeNull();
  });

  test('closes when a pending purchase is approved', async () => {
    await pressSubscribe('pending');
    expect(screen.getByText(/waiting for approval/)).toBeOnTheScreen();
    await advanceTime(PENDING_APPROVAL_DELAY_MS);
    await settleApp();
    expect(screen.getByText('Manage subscription')).toBeOnTheScreen();
  });

  test('can load the price again after the store was unreachable', async () => {
    const { billing } = await startApp();
    jest.spyOn(billing, 'getOffer').mockRejectedValueOnce(new Error('Store unreachable'));
    await openPaywall();
    await pressText('Try again');
    expect(screen.getByText(SUBSCRIBE_TEXT)).toBeEnabled();
  });
});
