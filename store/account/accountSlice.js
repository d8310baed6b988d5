import { createSlice } from '@reduxjs/toolkit';

/** status is 'active', 'signingOut', 'deleting' or 'deletionInterrupted'. Only 'active' shows the tabs. */
export const accountSlice = createSlice({
  name: 'account',
  initialState: { status: 'active' },
  reducers: {
    signOutStarted: () => ({ status: 'signingOut' }),
    signOutFailed: () => ({ status: 'active' }),
    deletionStarted: () => ({ status: 'deleting' }),
    deletionInterrupted: () => ({ status: 'deletionInterrupted' }),
    deletionPostponed: () => ({ status: 'active' }),
  },
  selectors: {
    selectAccountStatus: (state) => state.status,
  },
});

export const {
  signOutStarted,
  signOutFailed,
  deletionStarted,
  deletionInterrupted,
  deletionPostponed,
} = accountSlice.actions;
export const { selectAccountStatus } = accountSlice.selectors;
