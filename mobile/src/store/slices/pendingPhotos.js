// Photos kept for a retry, as `{ id, photoUri }`: at most one with ID "scans" and one with "picks".
import { createSlice } from '@reduxjs/toolkit';
import { removeById, upsertById } from '../../lib/arrays';
import { diaryActions } from './diary';

const pendingPhotosSlice = createSlice({
  name: 'pendingPhotos',
  initialState: [],
  reducers: {
    pendingPhotoSaved: (photos, { payload }) => upsertById(photos, payload),
    pendingPhotoDeleted: (photos, { payload }) => removeById(photos, payload),
  },
  extraReducers(builder) {
    // A photo that became a drink's photo no longer needs a retry.
    builder.addCase(diaryActions.drinkSaved, (photos, { payload }) =>
      photos.filter(({ photoUri }) => photoUri !== payload.drink.photoUri),
    );
  },
});

export const { pendingPhotoDeleted, pendingPhotoSaved } = pendingPhotosSlice.actions;
export default pendingPhotosSlice.reducer;
