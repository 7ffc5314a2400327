// The fake API always leads with Midnight Oat Stout, as a server that does not know it would.
import { requestPick } from '@aftersip/mobile/src/store/thunks/recognition';
import { openTestStore } from '../support/openTestStore';

async function pickAfterRatingStout(rating, mode) {
  const { dispatch } = await openTestStore({
    drinks: [{ name: 'Midnight Oat Stout', tastings: [{ rating }] }],
  });
  return dispatch(requestPick({ mode, menuText: 'Beer' }));
}

test('"Solid choice" does not lead with a drink rated low anywhere in the diary', async () => {
  expect((await pickAfterRatingStout(2, 'solid')).choice.name).toBe('Valley Pilsner');
});

test('"Something new" does not lead with a drink logged anywhere in the diary', async () => {
  expect((await pickAfterRatingStout(9, 'new')).choice.name).toBe('Valley Pilsner');
});

test('the reason for a logged drink is its own rating', async () => {
  expect((await pickAfterRatingStout(9, 'solid')).choice.reason).toEqual({
    code: 'rated_before',
    drink: 'Midnight Oat Stout',
    rating: 9,
  });
});
