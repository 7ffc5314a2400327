// What a user does to the rendered app. Each action returns once the app has finished reacting.
// The calling test must use Jest's fake timers.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Alert, AppState } from 'react-native';

// Together longer than a sheet's closing and the work that follows it, but shorter than a toast.
const SETTLE_STEP_MS = 100;
const SETTLE_STEP_COUNT = 4;

export const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

// A phone rejects such strings; the test renderer and a browser accept them.
function findStringsOutsideText(node) {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : node.children.flatMap(findStringsOutsideText);
}

// React renders only between the steps, and a render can start further timers.
export async function settleApp() {
  for (let step = 0; step < SETTLE_STEP_COUNT; step += 1) await advanceTime(SETTLE_STEP_MS);
  expect(findStringsOutsideText(screen.UNSAFE_root)).toEqual([]);
}

export async function sendEvent(element, eventName, ...payload) {
  fireEvent(element, eventName, ...payload);
  await settleApp();
}

export const pressText = (text) => sendEvent(screen.getByText(text), 'press');

export const pressLabel = (label) => sendEvent(screen.getByLabelText(label), 'press');

export const typeText = (label, text) =>
  sendEvent(screen.getByLabelText(label), 'changeText', text);

export const getNativeSlider = () => screen.UNSAFE_getByType('RNCSlider');

export const slideRating = (value) =>
  sendEvent(getNativeSlider(), 'RNCSliderValueChange', { nativeEvent: { value } });

export async function pressAlertButton(text) {
  const [, , buttons] = Alert.alert.mock.lastCall;
  buttons.find((button) => button.text === text).onPress();
  await settleApp();
}

export async function returnToApp() {
  const { calls, results } = AppState.addEventListener.mock;
  const activeCalls = calls.filter((_, index) => !results[index].value.remove.mock.lastCall);
  await act(async () => activeCalls.forEach(([, listener]) => listener('active')));
  await settleApp();
}

/** Opens the drink editor from the Add sheet and fills in its required fields. */
export async function enterDrink(name) {
  await pressLabel('Add');
  await pressText('Enter manually');
  await typeText('Name', name);
  await pressText('Beer');
}
