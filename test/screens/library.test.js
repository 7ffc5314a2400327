import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { readStoredState, setDatabaseReadOnly, startApp } from '../support/phone/renderApp';
import {
  pressAlertButton,
  pressLabel,
  pressText,
  sendEvent,
  typeText,
} from '../support/phone/user';

const HARBOR_IPA = {
  name: 'Harbor IPA',
  tastings: [
    { rating: 6, daysAgo: 9 },
    { rating: 9, daysAgo: 1 },
  ],
};
const CREMANT = { name: 'Crémant Rosé', collectionId: 'wine', tastings: [{ daysAgo: 5 }] };
const drinks = [HARBOR_IPA, CREMANT];

// The list recycles its rows, so their order in the tree is not their order on the screen.
const getRowTop = (element) => element.props.layout?.y ?? getRowTop(element.parent);

const listDrinkNames = () =>
  screen
    .queryAllByText(/Harbor IPA|Crémant Rosé/)
    .sort((left, right) => getRowTop(left) - getRowTop(right))
    .map(({ props }) => props.children);

describe('Library', () => {
  test('invites the first drink while empty', async () => {
    await startApp();
    expect(screen.getByText('Log your first drink')).toBeOnTheScreen();
  });

  test('shows the latest rating of a drink', async () => {
    await startApp({ drinks });
    expect(screen.getByLabelText('Rated 9 out of 10')).toBeOnTheScreen();
  });

  test('searches without regard to accents', async () => {
    await startApp({ drinks });
    await typeText('Search drinks, places, notes', 'cremant');
    expect(listDrinkNames()).toEqual(['Crémant Rosé']);
  });

  test('sorts by the order chosen in the sheet', async () => {
    await startApp({ drinks });
    await pressLabel('Sort by: Recent');
    await pressText('Name');
    expect(listDrinkNames()).toEqual(['Crémant Rosé', 'Harbor IPA']);
  });

  test('reports a favourite that could not be written, and leaves it unmarked', async () => {
    const services = await startApp({ drinks });
    await setDatabaseReadOnly(services, true);
    await pressLabel('Favourite: Harbor IPA');
    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Favourite: Harbor IPA')).not.toBeChecked();
  });
});

describe('a sheet', () => {
  test('dismisses the keyboard when it opens', async () => {
    await startApp();
    jest.spyOn(Keyboard, 'dismiss');
    await pressLabel('Add');
    expect(Keyboard.dismiss).toHaveBeenCalledTimes(1);
  });

  test('closes on the system’s back request', async () => {
    await startApp();
    await pressLabel('Add');
    await sendEvent(screen.getByTestId('native-modal'), 'requestClose');
    expect(screen.queryByTestId('native-modal')).toBeNull();
  });
});

describe('Drink detail', () => {
  test('shows the average rating', async () => {
    await startApp({ drinks });
    await pressText('Harbor IPA');
    expect(screen.getByText('7.5')).toBeOnTheScreen();
  });

  test('lists the tastings newest first', async () => {
    await startApp({ drinks });
    await pressText('Harbor IPA');
    const dates = screen.getAllByText(/, 2030$/).map(({ props }) => props.children);
    expect(dates).toEqual(['Jun 14, 2030', 'Jun 6, 2030']);
  });

  test('shows the thumbnail when the full-size photo is missing', async () => {
    await startApp({ drinks: [{ ...HARBOR_IPA, photoUri: 'photos/label.jpg' }] });
    await pressText('Harbor IPA');
    await sendEvent(screen.getByLabelText('Photo'), 'error', { nativeEvent: { error: 'No file' } });
    expect(screen.getByLabelText('Photo').props.source).toEqual([
      { uri: 'file:///documents/thumbnails/label.jpg' },
    ]);
  });

  test('deletes the drink and its tastings after a confirmation', async () => {
    const services = await startApp({ drinks: [HARBOR_IPA] });
    await pressText('Harbor IPA');
    await pressLabel('Delete drink');
    await pressAlertButton('Delete');
    expect(screen.getByText('Log your first drink')).toBeOnTheScreen();
    expect((await readStoredState(services)).diary).toMatchObject({ drinks: [], tastings: [] });
  });
});
