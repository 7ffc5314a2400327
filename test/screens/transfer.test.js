// Files leave and enter through the real document service, with Expo's own TextDecoder.
import { screen } from '@testing-library/react-native';
import { nativeModules } from '../support/phone/nativeModules';
import { startApp } from '../support/phone/renderApp';
import { pressText, sendEvent } from '../support/phone/user';

const { ExpoDocumentPicker, ExpoSharing } = nativeModules;

async function shareDiary(rowText) {
  await startApp({ drinks: [{ name: 'Crémant Rosé', tastings: [{ rating: 8 }] }] });
  await pressText('Settings');
  await pressText(rowText);
  screen.unmount();
  return ExpoSharing.shareAsync.mock.lastCall[0];
}

test.each([
  ['Back up', 'Restore a backup', 'Restore'],
  ['Export as CSV', 'Import', 'Import'],
])('"%s" then "%s" carries the diary to another phone', async (shareText, openText, submitText) => {
  const assets = [{ name: 'diary', uri: await shareDiary(shareText) }];
  ExpoDocumentPicker.getDocumentAsync.mockResolvedValue({ canceled: false, assets });

  await startApp();
  for (const text of ['Settings', openText, 'Choose a file']) await pressText(text);
  await sendEvent(screen.getByRole('button', { name: submitText }), 'press');

  expect(screen.getByText('Crémant Rosé')).toBeOnTheScreen();
  expect(screen.getByLabelText('Rated 8 out of 10')).toBeOnTheScreen();
});
