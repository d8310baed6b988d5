import { createSlice } from '@reduxjs/toolkit';

/** Holds `{ data, status, errorCode }` for each open Firestore subscription, by subscription key. */
export const subscriptionsSlice = createSlice({
  name: 'subscriptions',
  initialState: {},
  reducers: {
    subscriptionOpened(state, { payload: { key, cachedData } }) {
      state[key] = { data: cachedData, status: 'loading', errorCode: null };
    },
    subscriptionUpdated(state, { payload: { key, data } }) {
      state[key] = { data, status: 'live', errorCode: null };
    },
    subscriptionWriteConfirmed(state, { payload: { key, data } }) {
      state[key].data = data;
    },
    subscriptionRetried(state, { payload: { key } }) {
      state[key].status = 'loading';
      state[key].errorCode = null;
    },
    subscriptionDisconnected(state, { payload: { key } }) {
      state[key].status = 'offline';
    },
    subscriptionFailed(state, { payload: { key, errorCode } }) {
      const data = errorCode === 'permission-denied' ? undefined : state[key].data;
      state[key] = { data, status: 'error', errorCode };
    },
    subscriptionClosed(state, { payload: { key } }) {
      delete state[key];
    },
  },
});

export const {
  subscriptionOpened,
  subscriptionUpdated,
  subscriptionWriteConfirmed,
  subscriptionRetried,
  subscriptionDisconnected,
  subscriptionFailed,
  subscriptionClosed,
} = subscriptionsSlice.actions;

/** Returns the subscription's latest data, or undefined when none has been received or restored. */
export function selectSubscriptionData(state, subscription) {
  return state.subscriptions[subscription.key]?.data;
}
