import { SEEDED_ACCOUNTS } from '../accounts.mjs';
import { seedTeamSeason } from './teamSeason.mjs';
import { TEAM_WORKOUTS } from './teamWorkouts.mjs';

const VARSITY_ASSIGNMENTS = {
  expired: {
    workout: TEAM_WORKOUTS.baselineJumpers,
    assignedDay: -23,
    dueDay: -20,
    completed: ['maya', 'lena', 'dev', 'amara', 'theo'],
    late: ['jo'],
    inProgress: ['nico'],
  },
  completedByAll: {
    workout: TEAM_WORKOUTS.formShooting,
    assignedDay: -6,
    dueDay: -4,
    completed: ['maya', 'lena', 'dev', 'jo', 'amara', 'theo', 'zoe'],
    late: ['nico'],
  },
  overdue: {
    workout: TEAM_WORKOUTS.elbowPullUps,
    assignedDay: -5,
    dueDay: -2,
    completed: ['lena', 'jo', 'amara', 'zoe'],
    late: ['dev'],
    inProgress: ['theo'],
  },
  completedBySubset: {
    workout: TEAM_WORKOUTS.fiveSpotThrees,
    assignedDay: -3,
    dueDay: -1,
    assignees: ['maya', 'lena', 'amara'],
    completed: ['maya', 'lena', 'amara'],
  },
  undated: {
    workout: TEAM_WORKOUTS.freeThrowRoutine,
    assignedDay: -3,
    dueDay: null,
    workDay: -3,
    completed: ['lena', 'theo'],
  },
  dueToday: {
    workout: TEAM_WORKOUTS.cornerThrees,
    assignedDay: -1,
    dueDay: 0,
    completed: ['dev', 'amara', 'theo', 'zoe'],
    inProgress: ['maya'],
    shootingNow: ['jo'],
  },
  upcoming: { workout: TEAM_WORKOUTS.gameDayWarmUp, assignedDay: -1, dueDay: 3 },
};

const YOUTH_ASSIGNMENTS = {
  dueToday: {
    workout: TEAM_WORKOUTS.formShooting,
    assignedDay: -2,
    dueDay: 0,
    workDay: -1,
    completed: ['eli'],
    inProgress: ['priya'],
  },
};

/**
 * Seeds two teams with ordinary names and numbers. With hasTestLogins, the dev sign-in can open
 * SEEDED_ACCOUNTS; only one such copy can exist.
 */
export async function seedStandardData(seeder, { hasTestLogins = false } = {}) {
  const createAccount = ({ displayName, email }, { shareFreeSessions } = {}) =>
    seeder.createUser({
      displayName,
      email,
      shareFreeSessions,
      loginEmail: hasTestLogins ? email : undefined,
    });
  const describePlayer = async (displayName, accuracyOffset, { shareFreeSessions } = {}) => ({
    user: await seeder.createUser({ displayName, shareFreeSessions }),
    accuracyOffset,
    practice: { dayCount: 10, daysPerWeek: shareFreeSessions ? 3 : 1 },
  });

  const accounts = {
    player: await createAccount(SEEDED_ACCOUNTS.player, { shareFreeSessions: true }),
    coach: await createAccount(SEEDED_ACCOUNTS.coach),
    playerCoach: await createAccount(SEEDED_ACCOUNTS.playerCoach),
  };

  const varsity = await seedTeamSeason(seeder, {
    name: 'Northside Varsity',
    coach: accounts.coach,
    players: {
      maya: { user: accounts.player, practice: { dayCount: 61, daysPerWeek: 4 } },
      lena: {
        user: accounts.playerCoach,
        accuracyOffset: -0.02,
        practice: { dayCount: 21, daysPerWeek: 2 },
      },
      dev: await describePlayer('Dev R.', -0.03, { shareFreeSessions: true }),
      jo: await describePlayer('Jo B.', -0.07, { shareFreeSessions: true }),
      amara: await describePlayer('Amara N.', 0.02, { shareFreeSessions: true }),
      theo: await describePlayer('Theo W.', -0.1),
      zoe: await describePlayer('Zoë P.', -0.05),
      nico: await describePlayer('Nico A.', -0.12),
    },
    assignments: VARSITY_ASSIGNMENTS,
  });
  varsity.players.sam = await seeder.createPlayer(varsity.team, {
    displayName: 'Sam T.',
    joinedAt: seeder.getTimeMinutesAgo(300),
  });

  const youth = await seedTeamSeason(seeder, {
    name: 'Eastlake U12',
    coach: accounts.playerCoach,
    players: {
      eli: await describePlayer('Eli M.', -0.16),
      priya: await describePlayer('Priya S.', -0.14),
      owen: await describePlayer('Owen D.', -0.2),
    },
    assignments: YOUTH_ASSIGNMENTS,
  });

  return { accounts, ...varsity, youthTeam: youth.team };
}
