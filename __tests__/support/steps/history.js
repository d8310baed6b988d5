import { waitFor } from '@testing-library/react-native';

/** Call it on Home or on History, for an account with a free session among its latest three. */
export async function waitForCompleteHistory(phone) {
  // The loading notice is also absent before the first session arrives.
  await phone.findAllByLabelText(/^Free session, /);
  await waitFor(() => expect(phone.queryByText(/^Loading your/)).not.toBeOnTheScreen());
}
