import { createSlice } from '@reduxjs/toolkit';

import { readCache, writeCache } from '../../services/cacheStorage';

const CACHE_KEY = 'preferences';

/** Settings that belong to this device. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { isHapticsEnabled: true },
  reducers: {
    preferencesChanged(state, { payload: changes }) {
      Object.assign(state, changes);
    },
  },
  selectors: {
    selectIsHapticsEnabled: (state) => state.isHapticsEnabled,
  },
});

const { preferencesChanged } = preferencesSlice.actions;
export const { selectIsHapticsEnabled } = preferencesSlice.selectors;

export function restorePreferences() {
  return async (dispatch, getState, { userStorage }) => {
    const preferences = await readCache(userStorage, CACHE_KEY);
    if (preferences) dispatch(preferencesChanged(preferences));
  };
}

export function updatePreferences(changes) {
  return (dispatch, getState, { userStorage }) => {
    dispatch(preferencesChanged(changes));
    return writeCache(userStorage, CACHE_KEY, getState().preferences);
  };
}
