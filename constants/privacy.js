import { COLORS } from './theme';

/** The text of the Privacy screen. Keep it true to firestore.rules and the deleteAccount function. */
export const PRIVACY_SECTIONS = [
  {
    title: 'Who sees what',
    facts: [
      {
        icon: 'whistle-outline',
        color: COLORS.primary,
        title: 'Your coach',
        description:
          'Sees your display name and the workouts they assign you: when you shot, your progress, and your totals by zone and drill. Never your e-mail, or your work for another coach.',
      },
      {
        icon: 'eye-outline',
        color: COLORS.assigned,
        title: 'Free sessions are private',
        description:
          'Turn on Share free sessions and your current coaches see all of them, past and future, built-in workouts included. Turn it off and they are hidden again.',
      },
      {
        icon: 'account-group-outline',
        color: COLORS.success,
        title: 'Your teammates',
        description: "Can't see your name, your shots or your progress.",
      },
    ],
  },
  {
    title: 'What we store',
    facts: [
      {
        icon: 'account-outline',
        color: COLORS.assigned,
        title: 'Contact details',
        description:
          'Your display name, a contact e-mail if you give one, and the account details that Apple or Google sends when you sign in.',
      },
      {
        icon: 'basketball',
        color: COLORS.primary,
        title: 'Usage data',
        description:
          'Your sessions, shots, teams, workout progress and team activity, tied to your account. We also count wrong join codes, to stop guessing.',
      },
      {
        icon: 'cloud-lock-outline',
        color: COLORS.success,
        title: 'Where it is kept',
        description:
          "On this phone and on Spotup's servers, which run on Google Firebase. Spotup has no ads and no analytics service.",
      },
    ],
  },
  {
    title: 'Your choices in Settings',
    facts: [
      {
        icon: 'tray-arrow-up',
        color: COLORS.assigned,
        title: 'Export your sessions',
        description: 'Get every session as a spreadsheet file, whenever you like.',
      },
      {
        icon: 'exit-run',
        color: COLORS.warning,
        title: 'Leave a team',
        description:
          'When you leave or are removed, that team loses access to your sessions, and your progress and activity there are deleted. You keep your history.',
      },
      {
        icon: 'trash-can-outline',
        color: COLORS.danger,
        title: 'Delete your account',
        description:
          'Removes your profile, sessions, shots, memberships and any teams you coach. We keep only a random account number and the time it was deleted.',
      },
    ],
  },
];
