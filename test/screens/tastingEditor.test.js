import DateTimePicker from '@react-native-community/datetimepicker';
import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter, KeyboardAvoidingView, Platform } from 'react-native';
import { nativeModules } from '../support/phone/nativeModules';
import { readStoredState, startApp } from '../support/phone/renderApp';
import {
  getNativeSlider,
  pressText,
  sendEvent,
  settleApp,
  slideRating,
  typeText,
} from '../support/phone/user';

async function openTastingEditor(options) {
  const services = await startApp({ drinks: [{ name: 'Harbor IPA' }], ...options });
  await pressText('Harbor IPA');
  await pressText('Add tasting');
  return services;
}

async function saveTasting(services) {
  await pressText('Save');
  return (await readStoredState(services)).diary.tastings[0];
}

describe('the rating', () => {
  test('is stored as unrated while the slider is untouched', async () => {
    const services = await openTastingEditor();
    expect(await saveTasting(services)).toMatchObject({ rating: null });
  });

  test('plays one selection haptic per step', async () => {
    await openTastingEditor();
    for (const value of [6, 6, 7, 8]) await slideRating(value);
    expect(nativeModules.ExpoHaptics.selectionAsync).toHaveBeenCalledTimes(3);
  });

  test('is 1 after the resting thumb is released', async () => {
    await openTastingEditor();
    await sendEvent(getNativeSlider(), 'RNCSliderSlidingComplete', { nativeEvent: { value: 1 } });
    expect(screen.getByText('Undrinkable')).toBeOnTheScreen();
  });

  test('can be adjusted by a screen reader', async () => {
    await openTastingEditor();
    await slideRating(7);
    const slider = screen.getByRole('adjustable', { name: 'Rating' });
    await sendEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
    expect(slider).toHaveAccessibilityValue({ text: 'Rated 8 out of 10' });
  });

  test('rises to the left in a right-to-left layout', async () => {
    await openTastingEditor({ system: { getLayoutDirection: () => 'rtl' } });
    expect(getNativeSlider()).toHaveProp('inverted', true);
  });
});

describe('the date', () => {
  const getPicker = () => screen.UNSAFE_getByType(DateTimePicker);

  async function pickDate(localDateTime) {
    await pressText('Jun 15, 2030');
    await sendEvent(getPicker(), 'valueChange', {}, new Date(localDateTime));
  }

  test('is stored with the UTC offset of the picked day', async () => {
    const services = await openTastingEditor();
    await pickDate('2030-01-05T20:00:00');
    expect(await saveTasting(services)).toMatchObject({ tastedAt: '2030-01-05T20:00:00+01:00' });
  });

  test('is refused in the future', async () => {
    await openTastingEditor();
    await pickDate('2030-06-16T20:00:00');
    await pressText('Save');
    expect(screen.getByText('The date and time can’t be in the future.')).toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    test('does not reset its open dialog when the form renders again', async () => {
      await openTastingEditor();
      await pressText('Jun 15, 2030');
      await typeText('Notes', 'Piney');
      expect(nativeModules.RNCDatePicker.open).toHaveBeenCalledTimes(1);
    });
  }
});

test('the form is padded by the keyboard’s overlap on Android only', async () => {
  await openTastingEditor();
  const [form] = screen.UNSAFE_getByType(KeyboardAvoidingView).findAllByType('View');
  const layout = { y: 100, height: 700 };
  await sendEvent(form, 'layout', { persist: () => {}, nativeEvent: { layout } });
  const eventName = Platform.select({ ios: 'keyboardWillShow', android: 'keyboardDidShow' });
  DeviceEventEmitter.emit(eventName, { endCoordinates: { screenY: 500, height: 300 } });
  await settleApp();
  expect(form).toHaveStyle({ paddingBottom: Platform.select({ ios: 0, android: 300 }) });
});
