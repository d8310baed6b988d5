/** The seeded accounts that the dev sign-in offers. */
export const SEEDED_ACCOUNTS = {
  player: {
    displayName: 'Maya O.',
    email: 'maya@example.com',
    description: 'Player with two months of practice',
  },
  coach: {
    displayName: 'Renee Carter',
    email: 'renee@example.com',
    description: 'Coach of Northside Varsity',
  },
  playerCoach: {
    displayName: 'Lena K.',
    email: 'lena@example.com',
    description: 'Plays on one team, coaches another',
  },
};
