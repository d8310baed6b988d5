import fc from 'fast-check';

import { countsArbitrary, createCommandArbitrary, zoneIdArbitrary } from './arbitraries';

function createWeightedCommand(weight, type, fields) {
  return { weight, arbitrary: createCommandArbitrary(type, { deviceIndex: fc.nat(1), ...fields }) };
}

/** A list of `{ type, deviceIndex, ...fields }`, where type is a key of FAULT_COMMANDS. */
export const faultSequenceArbitrary = fc.array(
  fc.oneof(
    createWeightedCommand(10, 'logEntry', {
      isAssigned: fc.boolean(),
      zoneId: zoneIdArbitrary,
      counts: countsArbitrary,
    }),
    createWeightedCommand(1, 'undoEntry'),
    createWeightedCommand(4, 'finishSession'),
    createWeightedCommand(1, 'killDuringFinish', { keyCount: fc.nat(2) }),
    createWeightedCommand(1, 'discardSession'),
    createWeightedCommand(3, 'deleteSession', { sessionIndex: fc.nat() }),
    createWeightedCommand(1, 'deleteOutdatedCheckpoint', {
      isDeletedOffline: fc.boolean(),
      zoneId: zoneIdArbitrary,
      counts: countsArbitrary,
    }),
    createWeightedCommand(1, 'keepUnfinishedSessions'),
    createWeightedCommand(2, 'completeUploads'),
    createWeightedCommand(3, 'fillStorage', { rejectsRemovals: fc.boolean() }),
    createWeightedCommand(1, 'freeStorage'),
    createWeightedCommand(2, 'killOnFullStorage'),
    createWeightedCommand(1, 'goOffline'),
    createWeightedCommand(1, 'dropPackets'),
    createWeightedCommand(2, 'goOnline'),
    createWeightedCommand(2, 'relaunchApp'),
    createWeightedCommand(1, 'changeClock', { hourCount: fc.integer({ min: -24, max: 24 }) }),
    createWeightedCommand(4, 'waitBriefly', { durationMs: fc.nat(60) }),
  ),
  { minLength: 8, maxLength: 32, size: 'max' },
);
