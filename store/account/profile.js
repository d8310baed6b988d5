import { subscribeToProfile, writeProfile } from '../../services/profileService';
import { assertOnline } from '../requestThunks';
import { selectSubscriptionData } from '../subscriptions/subscriptionsSlice';

export const PROFILE_SUBSCRIPTION = {
  key: 'profile',
  isCached: true,
  subscribe: subscribeToProfile,
};

/** Returns the profile, null when the server confirms that none exists, or undefined until known. */
export function selectProfile(state) {
  return selectSubscriptionData(state, PROFILE_SUBSCRIPTION);
}

export function saveProfile(changes) {
  return async (dispatch, getState, { firebase, userId }) => {
    assertOnline(getState());
    await writeProfile(firebase.firestore, userId, changes);
  };
}
