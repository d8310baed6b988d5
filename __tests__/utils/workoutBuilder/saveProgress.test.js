import { createSaveResult, findNextRequest } from '../../../utils/workoutBuilder/saveProgress';

const DRILL = { id: 'drill-1', name: 'Corners', zoneIds: [9, 13], repTarget: 20, makeTarget: null };
const MONDAY = {
  name: 'Corner work',
  drills: [DRILL],
  assigneeIds: ['maya', 'dev'],
  dueDate: '2027-01-11',
};
const TUESDAY = { ...MONDAY, dueDate: '2027-01-12' };

describe('findNextRequest', () => {
  test('skips an assigned day', () => {
    expect(findNextRequest([MONDAY, TUESDAY], [MONDAY])).toBe(TUESDAY);
  });

  test('skips a day that has an earlier version', () => {
    expect(findNextRequest([MONDAY, TUESDAY], [{ ...MONDAY, name: 'Earlier' }])).toBe(TUESDAY);
  });

  test('skips a single request that is stored with another dueDate', () => {
    expect(findNextRequest([TUESDAY], [MONDAY])).toBeUndefined();
  });
});

describe('createSaveResult', () => {
  test.each([
    ['name', { name: 'Earlier' }],
    ['dueDate', { dueDate: null }],
    ['assigneeIds', { assigneeIds: null }],
    ['drill count', { drills: [DRILL, DRILL] }],
    ['drill name', { drills: [{ ...DRILL, name: 'Earlier' }] }],
    ['zoneIds', { drills: [{ ...DRILL, zoneIds: [9] }] }],
    ['repTarget', { drills: [{ ...DRILL, repTarget: 21 }] }],
    ['makeTarget', { drills: [{ ...DRILL, makeTarget: 5 }] }],
  ])('detects an earlier version by its %s', (description, fields) => {
    const assignment = { ...MONDAY, ...fields };

    expect(createSaveResult([MONDAY], [assignment]).earlierAssignments).toEqual([assignment]);
  });

  test('ignores the order of assigneeIds', () => {
    const assignment = { ...MONDAY, assigneeIds: ['dev', 'maya'] };

    expect(createSaveResult([MONDAY], [assignment]).currentAssignments).toEqual([assignment]);
  });

  test('has no unassigned changes when the only earlier version is a removed day', () => {
    expect(createSaveResult([MONDAY], [MONDAY, TUESDAY]).hasUnassignedChanges).toBe(false);
  });
});
