import { fireEvent, screen } from '@testing-library/react-native';
import { Alert } from 'react-native';
import { readStoredState, setDatabaseReadOnly, startApp } from '../support/phone/renderApp';
import {
  enterDrink,
  pressAlertButton,
  pressLabel,
  pressText,
  slideRating,
  typeText,
} from '../support/phone/user';
import { DENIED, nativeModules } from '../support/phone/nativeModules';

const { ExponentImagePicker } = nativeModules;

const readDiary = async (services) => (await readStoredState(services)).diary;

describe('the drink editor', () => {
  test('stores a drink, then its first tasting', async () => {
    const services = await startApp();
    await enterDrink('Harbor IPA');
    await pressText('Save');
    await slideRating(8);
    await typeText('Price', '6,50');
    await pressText('Save');
    expect(await readDiary(services)).toMatchObject({
      drinks: [{ name: 'Harbor IPA', collectionId: 'beer' }],
      tastings: [{ rating: 8, priceMinor: 650 }],
    });
    expect(screen.getByLabelText('Rated 8 out of 10')).toBeOnTheScreen();
    expect(Alert.alert).not.toHaveBeenCalled();
  });

  test('shows the error of each invalid field', async () => {
    await startApp();
    await enterDrink(' ');
    await typeText('ABV (%)', '101');
    await pressText('Save');
    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
    expect(screen.getByText('Enter an ABV from 0 to 100.')).toBeOnTheScreen();
  });

  test('stores one drink for a double tap on Save', async () => {
    const services = await startApp();
    await enterDrink('Harbor IPA');
    fireEvent.press(screen.getByText('Save'));
    await pressText('Save');
    expect((await readDiary(services)).drinks).toHaveLength(1);
  });

  test('keeps the typed name when discarding is declined', async () => {
    await startApp();
    await enterDrink('Harbor IPA');
    await pressText('Cancel');
    await pressAlertButton('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Harbor IPA');
  });

  test('closes when discarding is confirmed', async () => {
    await startApp();
    await enterDrink('Harbor IPA');
    await pressText('Cancel');
    await pressAlertButton('Discard');
    expect(screen.getByText('Log your first drink')).toBeOnTheScreen();
  });

  test('stores a photo from the gallery with the drink', async () => {
    ExponentImagePicker.launchImageLibraryAsync.mockResolvedValue({
      canceled: false,
      assets: [{ uri: 'file:///cache/ImagePicker/label.heic' }],
    });
    const services = await startApp();
    await enterDrink('Harbor IPA');
    for (const text of ['Add photo', 'Choose from gallery', 'Save']) await pressText(text);
    const [{ photoUri }] = (await readDiary(services)).drinks;
    expect(await services.photos.listPhotos()).toEqual([photoUri]);
  });

  test('says so when the camera is refused', async () => {
    ExponentImagePicker.requestCameraPermissionsAsync.mockResolvedValue(DENIED);
    await startApp();
    for (const text of ['Add a drink', 'Add photo', 'Take photo']) await pressText(text);
    expect(screen.getByText(/isn’t allowed to use the camera/)).toBeOnTheScreen();
  });
});

describe('a failed write', () => {
  async function failToSaveDrink() {
    const services = await startApp();
    await enterDrink('Harbor IPA');
    await setDatabaseReadOnly(services, true);
    await pressText('Save');
    await setDatabaseReadOnly(services, false);
    return services;
  }

  test('is shown above what was typed', async () => {
    await failToSaveDrink();
    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Harbor IPA');
  });

  test('can be retried', async () => {
    const services = await failToSaveDrink();
    await pressText('Try again');
    expect((await readDiary(services)).drinks).toMatchObject([{ name: 'Harbor IPA' }]);
  });
});

describe('Wishlist', () => {
  test('lists an item that is entered by hand', async () => {
    await startApp();
    await pressText('Wishlist');
    await pressLabel('Add to wishlist');
    await typeText('Name', 'Sunset Sour');
    await pressText('Save');
    expect(screen.getByText('Sunset Sour')).toBeOnTheScreen();
    expect(screen.getByText('Added Jun 15, 2030')).toBeOnTheScreen();
  });

  test('"I tried it" moves the item into the library with one tasting', async () => {
    const services = await startApp({ wishlist: [{ name: 'Sunset Sour' }] });
    await pressText('Wishlist');
    await pressText('I tried it');
    await slideRating(7);
    await pressText('Save');
    expect(screen.getByText('Nothing to try yet')).toBeOnTheScreen();
    expect(await readDiary(services)).toMatchObject({
      drinks: [{ name: 'Sunset Sour' }],
      tastings: [{ rating: 7 }],
      wishlist: [],
    });
  });
});
