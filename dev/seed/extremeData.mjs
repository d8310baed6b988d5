import {
  MAX_REP_TARGET,
  MAX_TEAM_PLAYERS,
  MAX_WORKOUT_DRILLS,
} from '../../functions/domain/limits.js';
import { ZONE_IDS } from '../../functions/domain/zones.js';
import { seedTeamSeason } from './teamSeason.mjs';

// Each name has the maximum length for its kind.
const PLAYER_NAME = 'Maximiliana Wojciechowska-Ødeg';
const TEAMMATE_NAME = 'Oluwadamilolawunmiwonderfulmmm';
const COACH_NAME = "Bartholomew O'Shaughnessy-Wuma";
const TEAM_NAME = 'Westmoreland Memorial Wolverines Varsity';
const WORKOUT_NAME = 'Wednesday Morning Championship Marathons';
const DRILL_NAME_PREFIX = 'Movement threes off a double screen #';

const LONG_SESSION_DURATION_MS = (11 * 60 + 48) * 60_000;
const LONG_SESSION_DAY_OFFSETS = [-1, -9, -24, -45];

const LARGEST_WORKOUT = {
  name: WORKOUT_NAME,
  drills: Array.from({ length: MAX_WORKOUT_DRILLS }, (_, index) => ({
    name: `${DRILL_NAME_PREFIX}${101 + index}`,
    zoneIds: index === 0 ? ZONE_IDS : [ZONE_IDS[index % ZONE_IDS.length]],
    repTarget: MAX_REP_TARGET,
    makeTarget: MAX_REP_TARGET / 2,
  })),
};

const LARGE_ZONE_TOTALS = Object.fromEntries(
  ZONE_IDS.map((zoneId) => [zoneId, { attempts: 2850, makes: 2850 - (zoneId - 1) * 170 }]),
);

/** Seeds the longest names, the largest workout, a full roster and five-digit zone totals. */
export async function seedExtremeData(seeder) {
  const extremePlayer = await seeder.createUser({
    displayName: PLAYER_NAME,
    email: 'maximiliana.wojciechowska.odegaard@students.westmoreland-memorial.example.com',
    shareFreeSessions: true,
  });
  const extremeCoach = await seeder.createUser({ displayName: COACH_NAME });
  const workout = LARGEST_WORKOUT;

  const season = await seedTeamSeason(seeder, {
    name: TEAM_NAME,
    coach: extremeCoach,
    players: {
      player: { user: extremePlayer },
      teammate: {
        user: await seeder.createUser({ displayName: TEAMMATE_NAME }),
        accuracyOffset: 1,
      },
      emoji: { user: await seeder.createUser({ displayName: '🏀 José Ñúñez 李小龍' }) },
    },
    assignments: {
      overdue: { workout, assignedDay: -13, dueDay: -12, late: ['player'] },
      dueToday: {
        workout,
        assignedDay: -5,
        dueDay: 0,
        completed: ['teammate'],
        inProgress: ['player'],
        shootingNow: ['emoji'],
      },
    },
  });

  await seeder.createSessions(
    LONG_SESSION_DAY_OFFSETS.map((dayOffset) => ({
      player: extremePlayer,
      zoneTotals: LARGE_ZONE_TOTALS,
      endedAt: seeder.getTime(dayOffset, 22, 48),
      durationMs: LONG_SESSION_DURATION_MS,
    })),
  );

  const namedPlayerCount = Object.keys(season.players).length;
  for (let number = namedPlayerCount + 1; number <= MAX_TEAM_PLAYERS; number += 1) {
    await seeder.createPlayer(season.team, {
      displayName: `Walk-on ${number}`,
      joinedAt: seeder.getTime(-4, 12, number),
    });
  }

  return { accounts: { extremePlayer, extremeCoach }, ...season };
}
