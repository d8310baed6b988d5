import { randomUUID } from 'node:crypto';

import dayjs from 'dayjs';

import * as accountHandlers from '../../functions/callables/accounts.js';
import * as assignmentHandlers from '../../functions/callables/assignments.js';
import * as membershipHandlers from '../../functions/callables/memberships.js';
import * as teamHandlers from '../../functions/callables/teams.js';
import { getAssignmentReference, getUserReference } from '../../functions/services/references.js';
import { auth, firestore as defaultFirestore } from './admin.mjs';
import { createRandom } from './random.mjs';
import { simulateSession } from './sessionSimulation.mjs';
import { backdateEvents, waitForEvents, writeSessions } from './sessionWrites.mjs';
import { TEAM_WORKOUTS } from './teamWorkouts.mjs';

const DEFAULT_RANDOM_SEED = 23;
const CALLABLE_HANDLERS = {
  ...accountHandlers,
  ...assignmentHandlers,
  ...membershipHandlers,
  ...teamHandlers,
};

/**
 * Writes data to the emulators. Whatever the server owns is produced by its real handlers and
 * triggers. Ids are new in every run, so a device never mixes its cache with an earlier run's data.
 */
export class Seeder {
  now = Date.now();
  #teamIds = [];
  #simulations = [];

  constructor({ firestore = defaultFirestore, randomSeed = DEFAULT_RANDOM_SEED } = {}) {
    this.firestore = firestore;
    this.random = createRandom(randomSeed);
  }

  /** Returns the local date dayOffset days from today, as YYYY-MM-DD. */
  getDate(dayOffset) {
    return dayjs(this.now).add(dayOffset, 'day').format('YYYY-MM-DD');
  }

  getTime(dayOffset, hour, minute = 0) {
    return dayjs(this.getDate(dayOffset)).hour(hour).minute(minute).valueOf();
  }

  /** Returns a random time between 3 PM and 8 PM. */
  getPracticeTime(dayOffset) {
    return this.getTime(dayOffset, this.random.getInteger(15, 19), this.random.getInteger(0, 59));
  }

  getTimeMinutesAgo(minuteCount) {
    return dayjs(this.now).subtract(minuteCount, 'minute').valueOf();
  }

  /** Runs the callable functionName as user, at the time `now`. */
  callFunction(user, functionName, request, now = Date.now()) {
    const context = { firestore: this.firestore, auth, now, userId: user.id };
    return CALLABLE_HANDLERS[functionName](context, request);
  }

  /** email is the profile's contact address. loginEmail identifies the account and must be unique. */
  async createUser({
    displayName = 'Maya O.',
    email = null,
    loginEmail = `player.${randomUUID().slice(0, 8)}@example.com`,
    shareFreeSessions = false,
    hasProfile = true,
    createdAt = this.getTime(-70, 9),
  } = {}) {
    const { uid } = await auth.createUser({ email: loginEmail, emailVerified: true });
    if (hasProfile) {
      const profile = { displayName, email, shareFreeSessions, createdAt: new Date(createdAt) };
      await getUserReference(this.firestore, uid).create(profile);
    }
    return { id: uid, displayName, loginEmail, shareFreeSessions };
  }

  async createTeam(coach, { name = 'Northside Varsity', createdAt } = {}) {
    const request = { name, requestId: randomUUID() };
    const { teamId, joinCode } = await this.callFunction(coach, 'createTeam', request, createdAt);
    this.#teamIds.push(teamId);
    return { id: teamId, name, joinCode, coach };
  }

  async joinTeam(player, team, { joinedAt } = {}) {
    await this.callFunction(player, 'joinTeam', { code: team.joinCode }, joinedAt);
  }

  /** Creates a user who plays on team. */
  async createPlayer(team, { joinedAt, ...userFields } = {}) {
    const player = await this.createUser(userFields);
    await this.joinTeam(player, team, { joinedAt });
    return player;
  }

  /** Without assignees, all players get it. A drill needs only name, zoneIds and repTarget. */
  async createAssignment(team, options = {}) {
    const { workout = TEAM_WORKOUTS.cornerThrees, assignees, dueDate = null, createdAt } = options;
    const request = {
      teamId: team.id,
      name: workout.name,
      drills: workout.drills.map((drill, index) => ({
        id: `drill-${index + 1}`,
        makeTarget: null,
        ...drill,
      })),
      assigneeIds: assignees?.map((player) => player.id) ?? null,
      dueDate,
      requestId: randomUUID(),
    };
    const response = await this.callFunction(team.coach, 'createAssignment', request, createdAt);
    const assignment = await getAssignmentReference(this.firestore, response.assignmentId).get();
    return { id: assignment.id, teamId: team.id, workout: assignment.get('workout') };
  }

  /** simulateSession describes plans. endedAt defaults to the current time. Resolves to the ids. */
  async createSessions(plans) {
    const simulations = plans.map((plan) =>
      simulateSession(this.random, { endedAt: Date.now(), ...plan }),
    );
    await writeSessions(this.firestore, simulations);
    await waitForEvents(this.firestore, simulations);

    this.#simulations.push(...simulations);
    await Promise.all(
      this.#teamIds.map((teamId) => backdateEvents(this.firestore, teamId, this.#simulations)),
    );
    return simulations.map(({ id }) => id);
  }
}
