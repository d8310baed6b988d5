import {
  createNextDrill,
  drillFormSchema,
  suggestDrillName,
} from '../../../utils/workoutBuilder/drillForm';

const VALUES = { id: 'drill-1', name: 'Corners', zoneIds: [9], repTarget: '20', makeTarget: '' };

test.each([
  [{ repTarget: ' 040 ' }, { repTarget: 40 }],
  [{ repTarget: '５００' }, { repTarget: 500 }],
  [{ makeTarget: ' ' }, { makeTarget: null }],
  [{ makeTarget: '20' }, { makeTarget: 20 }],
  [{ name: '  Catch   and shoot ' }, { name: 'Catch and shoot' }],
])('drillFormSchema parses %j as %j', (values, expected) => {
  expect(drillFormSchema.parse({ ...VALUES, ...values })).toMatchObject(expected);
});

test.each([
  ['repTarget', '', 'Shots must be from 1 to 500'],
  ['repTarget', '0', 'Shots must be from 1 to 500'],
  ['repTarget', '501', 'Shots must be from 1 to 500'],
  ['repTarget', '1e2', 'Shots must be from 1 to 500'],
  ['makeTarget', '0', 'Makes must be at least 1'],
  ['makeTarget', '7.5', 'Enter makes as a whole number'],
  ['makeTarget', '21', "Makes can't be more than shots"],
  ['name', 'x'.repeat(41), 'Use at most 40 characters'],
  ['zoneIds', [], 'Pick at least one zone'],
])('drillFormSchema refuses %s %j with "%s"', (field, value, message) => {
  const { error } = drillFormSchema.safeParse({ ...VALUES, [field]: value });

  expect(error.issues).toMatchObject([{ path: [field], message }]);
});

test.each([
  [[], ''],
  [[8], 'Free throw'],
  [[9, 13], 'Corner threes'],
  [[3, 4, 5], 'Mid-range'],
  [[1, 8, 11], '3-spot shooting'],
])('suggestDrillName names zones %j "%s"', (zoneIds, expected) => {
  expect(suggestDrillName(zoneIds)).toBe(expected);
});

test("createNextDrill repeats the last drill's repTarget", () => {
  expect(createNextDrill([{ repTarget: 10 }, { repTarget: 35 }]).repTarget).toBe(35);
});
