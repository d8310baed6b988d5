import { subscribeToProfile, writeProfile } from '../../services/profileService';
import { assertOnline } from '../requestThunks';
import { selectSubscriptionData } from '../subscriptions/subscriptionsSlice';
import { applyConfirmedWrite } from '../subscriptions/subscriptionThunks';

export const PROFILE_SUBSCRIPTION = {
  key: 'profile',
  isCached: true,
  // Without a cached profile, an offline launch reaches neither Home nor the live session.
  keepsStaleCache: true,
  subscribe: subscribeToProfile,
};

/** Returns the profile, null when the server confirms that none exists, or undefined until known. */
export function selectProfile(state) {
  return selectSubscriptionData(state, PROFILE_SUBSCRIPTION);
}

export function saveProfile(changes) {
  return async (dispatch, getState, { firebase, userId }) => {
    assertOnline(getState());
    const profile = await writeProfile(firebase.firestore, userId, changes);
    dispatch(applyConfirmedWrite(PROFILE_SUBSCRIPTION, profile));
  };
}
