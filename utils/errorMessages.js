import {
  CODE_LOOKUP_WINDOW_MINUTES,
  MAX_FAILED_CODE_LOOKUPS,
  MAX_TEAM_PLAYERS,
  MAX_USER_MEMBERSHIPS,
} from '../functions/domain/limits.js';

export const OFFLINE_MESSAGE = "You're offline";
export const CODE_NOT_FOUND_MESSAGE = 'Code not found';

// A callable reports a lost connection and a server fault with the same code.
const DEFAULT_MESSAGE = "Couldn't reach Spotup. Check your connection and try again.";

const MESSAGES_BY_REASON = {
  offline: OFFLINE_MESSAGE,
  'not-found': CODE_NOT_FOUND_MESSAGE,
  'already-member': 'Already a member',
  removed: 'Ask your coach for a new code',
  'rate-limited': `That's ${MAX_FAILED_CODE_LOOKUPS} wrong codes. Try again in ${CODE_LOOKUP_WINDOW_MINUTES} minutes.`,
  'team-full': `This team is full. A team can have up to ${MAX_TEAM_PLAYERS} players.`,
  'too-many-teams': `You can be on up to ${MAX_USER_MEMBERSHIPS} teams. Leave or delete one first.`,
  'team-not-found': 'This team no longer exists',
  'not-coach': "Only the team's coach can do that",
  'coach-cannot-leave': "A coach can't leave their own team. Delete it instead.",
  'assignee-not-member': 'One of the chosen players is no longer on the team',
  'profile-missing': 'Set up your profile first',
  'account-deleted': 'This account has been deleted',
  unauthenticated: 'Sign in again to continue',
  'invalid-request': "Spotup couldn't accept that. Check what you entered and try again.",
};

/** Returns the text that a user sees for a failed request. */
export function getErrorMessage(error) {
  return MESSAGES_BY_REASON[error.details?.reason] ?? DEFAULT_MESSAGE;
}
