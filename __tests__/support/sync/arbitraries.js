import fc from 'fast-check';

import {
  MAX_DRILL_NAME_LENGTH,
  MAX_REP_TARGET,
  MAX_SET_ATTEMPTS,
  MAX_WORKOUT_DRILLS,
} from '../../../functions/domain/limits';
import { workoutNameSchema } from '../../../functions/domain/schemas';
import { ZONE_IDS } from '../../../functions/domain/zones';
import { selectLiveWorkout } from '../../../store/liveSession/liveSessionSelectors';
import {
  chooseDrill,
  chooseZone,
  logSet,
  logShot,
  undoLastEntry,
} from '../../../store/liveSession/loggingThunks';
import { HOUR_MS } from '../../../utils/dates';
import { createLocalAssignment } from './sessionActions';

const DEFAULT_SEED = 20270108;

/** Returns fast-check's parameters. PROPERTY_RUNS and PROPERTY_SEED override the defaults. */
export function getPropertyParameters(defaultRunCount) {
  const { PROPERTY_RUNS = defaultRunCount, PROPERTY_SEED = DEFAULT_SEED } = process.env;
  const parameters = { numRuns: Number(PROPERTY_RUNS), seed: Number(PROPERTY_SEED) };
  if (Object.values(parameters).every(Number.isInteger) && parameters.numRuns > 0) {
    return parameters;
  }
  throw new Error(
    `PROPERTY_RUNS ("${PROPERTY_RUNS}") must be a positive integer, and PROPERTY_SEED ("${PROPERTY_SEED}") an integer`,
  );
}

export function createCommandArbitrary(type, fields) {
  return fc.record({ type: fc.constant(type), ...fields }, { noNullPrototype: true });
}

export const zoneIdArbitrary = fc.constantFrom(...ZONE_IDS);

export const countsArbitrary = fc
  .tuple(fc.integer({ min: 1, max: MAX_SET_ATTEMPTS }), fc.nat())
  .map(([attempts, makes]) => ({ attempts, makes: makes % (attempts + 1) }));

const nameArbitrary = fc
  .oneof(
    fc.string({ unit: 'binary', maxLength: MAX_DRILL_NAME_LENGTH, size: 'max' }),
    fc.string({ maxLength: MAX_DRILL_NAME_LENGTH }),
    fc.constant('🏀'.repeat(MAX_DRILL_NAME_LENGTH)),
  )
  .map((text) => workoutNameSchema.safeParse(text).data)
  .filter((name) => name !== undefined);

const drillFieldsArbitrary = fc.record({
  name: nameArbitrary,
  zoneIds: fc.shuffledSubarray(ZONE_IDS, { minLength: 1 }),
  repTarget: fc.oneof(fc.integer({ min: 1, max: 5 }), fc.integer({ min: 1, max: MAX_REP_TARGET })),
  makeTarget: fc.constantFrom(null, 1),
});

const workoutArbitrary = fc
  .tuple(
    nameArbitrary,
    fc.array(drillFieldsArbitrary, { minLength: 1, maxLength: MAX_WORKOUT_DRILLS, size: 'max' }),
  )
  .map(([name, drillFields]) => ({ ...createLocalAssignment(drillFields).workout, name }));

/** The argument of startLiveSession for a free session, a built-in workout or an assignment. */
export const startOptionsArbitrary = fc.oneof(
  fc.constant({}),
  workoutArbitrary.map((workout) => ({ workout })),
  workoutArbitrary.map((workout) => ({ workout, teamId: 'team-1', assignmentId: 'assignment-1' })),
);

export const liveCommandsArbitrary = fc.array(
  fc.oneof(
    createCommandArbitrary('shot', { isMake: fc.boolean() }),
    createCommandArbitrary('set', { counts: countsArbitrary }),
    createCommandArbitrary('zone', { zoneId: zoneIdArbitrary }),
    createCommandArbitrary('drill', { drillIndex: fc.nat() }),
    createCommandArbitrary('undo'),
    createCommandArbitrary('clock', {
      offsetMs: fc.integer({ min: -48 * HOUR_MS, max: 48 * HOUR_MS }),
    }),
  ),
  { maxLength: 400, size: 'max' },
);

/** Runs one command of liveCommandsArbitrary on store's live session. */
export function runLiveCommand(store, command) {
  const drills = store.select(selectLiveWorkout)?.drills;
  if (command.type === 'shot') store.dispatch(logShot(command.isMake));
  if (command.type === 'set') store.dispatch(logSet(command.counts));
  if (command.type === 'zone') store.dispatch(chooseZone(command.zoneId));
  if (command.type === 'undo') store.dispatch(undoLastEntry());
  if (command.type === 'clock') store.clock.advance(command.offsetMs);
  if (command.type === 'drill' && drills) {
    store.dispatch(chooseDrill(drills[command.drillIndex % drills.length].id));
  }
}
