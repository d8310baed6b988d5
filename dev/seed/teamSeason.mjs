import { sumRepTargets } from '../../functions/domain/progress.js';
import { planPracticeHistory } from './practiceHistory.mjs';

const TEAM_CREATION_DAY_OFFSET = -66;
const PARTIAL_WORK_FRACTION = 0.37;
const CHECKPOINT_ATTEMPTS = 30;

function getEndTime(seeder, dayOffset) {
  if (dayOffset < 0) return seeder.getPracticeTime(dayOffset);
  return seeder.getTimeMinutesAgo(seeder.random.getInteger(20, 280));
}

/** Creates the assignment, and returns the plans of the sessions that its players logged. */
async function seedAssignment(seeder, team, players, description) {
  const { workout, assignedDay, dueDay, assignees } = description;
  const { completed = [], late = [], inProgress = [], shootingNow = [] } = description;
  const assignment = await seeder.createAssignment(team, {
    workout,
    assignees: assignees?.map((key) => players[key]),
    dueDate: dueDay === null ? null : seeder.getDate(dueDay),
    createdAt: seeder.getTime(assignedDay, 8),
  });

  const workDay = description.workDay ?? dueDay;
  const attemptLimit = Math.round(sumRepTargets(workout.drills) * PARTIAL_WORK_FRACTION);
  const planSession = (key, dayOffset, fields) => ({
    player: players[key],
    assignment,
    accuracyOffset: players[key].accuracyOffset,
    endedAt: getEndTime(seeder, dayOffset),
    ...fields,
  });
  const sessionPlans = [
    ...completed.map((key) => planSession(key, workDay)),
    ...late.map((key) => planSession(key, dueDay + 1)),
    ...inProgress.map((key) => planSession(key, workDay, { attemptLimit })),
    ...shootingNow.map((key) =>
      planSession(key, 0, { attemptLimit: CHECKPOINT_ATTEMPTS, isOpen: true, endedAt: seeder.now }),
    ),
  ];
  return { assignment, sessionPlans };
}

/**
 * Creates a team with its players, assignments and sessions. Days are offsets from today.
 *
 * - players: by key, `{ user, accuracyOffset?, practice? }`. planPracticeHistory
 *   describes practice.
 * - assignments: by key, `{ workout, assignedDay, dueDay, workDay? }` and lists of player keys:
 *   assignees (all by default), completed, late, inProgress and shootingNow.
 *
 * Resolves to `{ team, players, assignments }`, under the same keys.
 */
export async function seedTeamSeason(seeder, { name, coach, ...descriptions }) {
  const createdAt = seeder.getTime(TEAM_CREATION_DAY_OFFSET, 9);
  const team = await seeder.createTeam(coach, { name, createdAt });
  const players = {};
  const assignments = {};
  const sessionPlans = [];

  for (const [key, description] of Object.entries(descriptions.players)) {
    const { user, accuracyOffset = 0, practice } = description;
    const joinedAt = seeder.getPracticeTime(TEAM_CREATION_DAY_OFFSET);
    await seeder.joinTeam(user, team, { joinedAt });
    players[key] = { ...user, accuracyOffset };
    if (practice) {
      sessionPlans.push(...planPracticeHistory(seeder, user, { ...practice, accuracyOffset }));
    }
  }

  for (const [key, description] of Object.entries(descriptions.assignments)) {
    const result = await seedAssignment(seeder, team, players, description);
    assignments[key] = result.assignment;
    sessionPlans.push(...result.sessionPlans);
  }

  await seeder.createSessions(sessionPlans);
  return { team, players, assignments };
}
