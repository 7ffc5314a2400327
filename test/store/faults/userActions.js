// What a user can do, each as a thunk for the real store and as a change to a plain model.
// The model is `{ drinks: { [name]: { ratings, tags, hasPhoto } }, wishlist: [name] }`.
import { deleteTag } from '@aftersip/mobile/src/store/thunks/collections';
import { createDrink, deleteDrink, updateDrink } from '@aftersip/mobile/src/store/thunks/drinks';
import { releasePhotos } from '@aftersip/mobile/src/store/thunks/photos';
import { deleteAllData, updateSettings } from '@aftersip/mobile/src/store/thunks/settings';
import {
  createTasting,
  deleteTasting,
  updateTasting,
} from '@aftersip/mobile/src/store/thunks/tastings';
import {
  convertWishlistItem,
  createWishlistItem,
  deleteWishlistItem,
} from '@aftersip/mobile/src/store/thunks/wishlist';
import { formatISO } from 'date-fns/formatISO';

// Longer than a database page, so that a full disk refuses it.
const LONG_NOTES = 'x'.repeat(5000);

/** Tastings are identified by their location, which holds the step's unique name. */
export function projectDiary({ drinks, tastings, tags, wishlist }) {
  const projectDrink = ({ id, tagIds, photoUri }) => ({
    ratings: Object.fromEntries(
      tastings
        .filter(({ drinkId }) => drinkId === id)
        .map(({ location, rating }) => [location, rating]),
    ),
    tags: tagIds.map((tagId) => tags.find((tag) => tag.id === tagId).name),
    hasPhoto: photoUri !== null,
  });
  return {
    drinks: Object.fromEntries(drinks.map((drink) => [drink.name, projectDrink(drink)])),
    wishlist: wishlist.map(({ name }) => name),
  };
}

function buildTastingFields({ name, rating }) {
  return { rating, location: name, notes: LONG_NOTES, tastedAt: formatISO(new Date()) };
}

// As the drink editor does: the photo is stored first, and released when the editor closes.
function saveWithPhoto(hasPhoto, buildThunk) {
  return async (dispatch, _getState, { services }) => {
    const photoUri = hasPhoto ? await services.photos.importPhoto('capture') : null;
    try {
      await dispatch(buildThunk(photoUri));
    } finally {
      await dispatch(releasePhotos([photoUri]));
    }
  };
}

function removeFromWishlist(model, item) {
  model.wishlist = model.wishlist.filter((name) => name !== item.name);
}

/** `target` names the diary list from which the step's `entity` is chosen. */
export const USER_ACTIONS = {
  createDrink: {
    buildThunk: ({ name, tags, hasPhoto }) =>
      saveWithPhoto(hasPhoto, (photoUri) => createDrink({ name, tags, photoUri })),
    updateModel(model, { name, tags, hasPhoto }) {
      model.drinks[name] = { ratings: {}, tags, hasPhoto };
    },
  },
  updateDrink: {
    target: 'drinks',
    buildThunk: ({ entity, tags, hasPhoto }) =>
      saveWithPhoto(hasPhoto, (photoUri) => updateDrink(entity.id, { tags, photoUri })),
    updateModel(model, { entity, tags, hasPhoto }) {
      Object.assign(model.drinks[entity.name], { tags, hasPhoto });
    },
  },
  deleteDrink: {
    target: 'drinks',
    buildThunk: ({ entity }) => deleteDrink(entity.id),
    updateModel(model, { entity }) {
      delete model.drinks[entity.name];
    },
  },
  createTasting: {
    target: 'drinks',
    buildThunk: (step) => createTasting(step.entity.id, buildTastingFields(step)),
    updateModel(model, { entity, name, rating }) {
      model.drinks[entity.name].ratings[name] = rating;
    },
  },
  updateTasting: {
    target: 'tastings',
    buildThunk: ({ entity, rating }) => updateTasting(entity.id, { rating }),
    updateModel(model, { entity, rating }) {
      const drink = Object.values(model.drinks).find(({ ratings }) => entity.location in ratings);
      drink.ratings[entity.location] = rating;
    },
  },
  deleteTasting: {
    target: 'tastings',
    buildThunk: ({ entity }) => deleteTasting(entity.id),
    updateModel(model, { entity }) {
      for (const { ratings } of Object.values(model.drinks)) delete ratings[entity.location];
    },
  },
  deleteTag: {
    target: 'tags',
    buildThunk: ({ entity }) => deleteTag(entity.id),
    updateModel(model, { entity }) {
      for (const drink of Object.values(model.drinks)) {
        drink.tags = drink.tags.filter((name) => name !== entity.name);
      }
    },
  },
  createWishlistItem: {
    buildThunk: ({ name }) => createWishlistItem({ name, note: LONG_NOTES }),
    updateModel(model, { name }) {
      model.wishlist.push(name);
    },
  },
  convertWishlistItem: {
    target: 'wishlist',
    buildThunk: (step) => convertWishlistItem(step.entity.id, buildTastingFields(step)),
    updateModel(model, { entity, name, rating }) {
      removeFromWishlist(model, entity);
      model.drinks[entity.name] = { ratings: { [name]: rating }, tags: [], hasPhoto: false };
    },
  },
  deleteWishlistItem: {
    target: 'wishlist',
    buildThunk: ({ entity }) => deleteWishlistItem(entity.id),
    updateModel: (model, { entity }) => removeFromWishlist(model, entity),
  },
  setReminderSwitches: {
    buildThunk: ({ switches }) =>
      updateSettings({ ...switches, isOnboarded: true, lastOpenedAt: new Date().toISOString() }),
    updateModel() {},
  },
  deleteAllData: {
    buildThunk: deleteAllData,
    updateModel(model) {
      Object.assign(model, { drinks: {}, wishlist: [] });
    },
  },
};
