import {
  displayNameSchema,
  drillSchema,
  drillsSchema,
  idSchema,
  profileSchema,
  shotCountsSchema,
  teamNameSchema,
  workoutNameSchema,
} from '../../../functions/domain/schemas';

const DRILL = { id: 'drill', name: 'Corners', zoneIds: [9, 13], repTarget: 20, makeTarget: null };

function getErrorMessages(schema, value) {
  return schema.safeParse(value).error?.issues.map((issue) => issue.message) ?? [];
}

function createDrills(count) {
  return Array.from({ length: count }, (_, index) => ({ ...DRILL, id: `drill-${index}` }));
}

describe.each([
  ['display name', displayNameSchema, 2, 30],
  ['team name', teamNameSchema, 3, 40],
  ['workout name', workoutNameSchema, 1, 40],
  ['drill name', drillSchema.shape.name, 1, 40],
])('a %s', (label, schema, minLength, maxLength) => {
  test.each([minLength, maxLength])('can have %i emoji, plus surrounding spaces', (length) => {
    expect(schema.parse(` ${'🏀'.repeat(length)} `)).toBe('🏀'.repeat(length));
  });

  test('is refused one character below the minimum', () => {
    expect(schema.safeParse('🏀'.repeat(minLength - 1)).success).toBe(false);
  });

  test('is refused one character above the maximum, with a message that names it', () => {
    expect(getErrorMessages(schema, 'a'.repeat(maxLength + 1))).toEqual([
      `Use at most ${maxLength} characters`,
    ]);
  });

  test('is refused when it has only spaces', () => {
    expect(getErrorMessages(schema, ' \u00A0\u3000 ')).toEqual([`Enter a ${label}`]);
  });
});

describe('name normalization', () => {
  test.each(['José Ñúñez', '姚明', 'Maya 🏀', "De'Aaron O’Neal", '⛹️‍♀️ Jo'])('keeps %s', (name) => {
    expect(displayNameSchema.parse(name)).toBe(name);
  });

  test.each([
    ['Maya \t\n Chen', 'Maya Chen'],
    ['Jose\u0301', 'José'],
    ['\u202EMaya\u200B', 'Maya'],
  ])('turns %j into %j', (name, expected) => {
    expect(displayNameSchema.parse(name)).toBe(expected);
  });
});

describe('a contact e-mail address', () => {
  test.each([
    ['', null],
    ['  ', null],
    [' Maya+Hoops@Example.com ', 'maya+hoops@example.com'],
  ])('%j is stored as %j', (email, expected) => {
    expect(profileSchema.parse({ displayName: 'Maya', email }).email).toBe(expected);
  });

  test.each(['maya', 'maya@example', 'maya chen@example.com'])('%j is refused', (email) => {
    expect(getErrorMessages(profileSchema, { displayName: 'Maya', email })).toEqual([
      'Enter an e-mail address like name@example.com',
    ]);
  });
});

test.each(['', 'a/b', 'a_b', 'a.b', '__proto__', 'constructor', 'a'.repeat(129)])(
  'the id %j is refused',
  (id) => {
    expect(idSchema.safeParse(id).success).toBe(false);
  },
);

test.each([
  [0, 1, []],
  [100, 100, []],
  [0, 0, ['Attempts must be from 1 to 100']],
  [0, 101, ['Attempts must be from 1 to 100']],
  [12, 10, ["Makes can't be more than attempts"]],
  [102, 101, ['Attempts must be from 1 to 100', "Makes can't be more than attempts"]],
  [5, NaN, ['Attempts must be from 1 to 100']],
  [-1, 10, ["Makes can't be less than 0"]],
  [1.5, 10, ['Enter makes as a whole number']],
])('a set of %d/%d has the errors %j', (makes, attempts, expected) => {
  expect(getErrorMessages(shotCountsSchema, { attempts, makes })).toEqual(expected);
});

test.each([
  [{ repTarget: 1, makeTarget: 1 }, []],
  [{ repTarget: 500 }, []],
  [{ repTarget: 0 }, ['Shots must be from 1 to 500']],
  [{ repTarget: 501 }, ['Shots must be from 1 to 500']],
  [{ makeTarget: 0 }, ['Makes must be at least 1']],
  [{ makeTarget: 21 }, ["Makes can't be more than shots"]],
  [{ zoneIds: [] }, ['Pick at least one zone']],
  [{ repTarget: null, makeTarget: 5 }, ['Shots must be from 1 to 500']],
  [
    { name: '', zoneIds: [], makeTarget: 21 },
    ['Enter a drill name', 'Pick at least one zone', "Makes can't be more than shots"],
  ],
])('a drill with %j has the errors %j', (fields, expected) => {
  expect(getErrorMessages(drillSchema, { ...DRILL, ...fields })).toEqual(expected);
});

test.each([[[15]], [[9, 9]]])('a drill with the zones %j is refused', (zoneIds) => {
  expect(drillSchema.safeParse({ ...DRILL, zoneIds }).success).toBe(false);
});

test.each([
  [0, ['Add at least one drill']],
  [20, []],
  [21, ['A workout can have up to 20 drills']],
])('a workout with %i drills has the errors %j', (count, expected) => {
  expect(getErrorMessages(drillsSchema, createDrills(count))).toEqual(expected);
});

test('two drills cannot share an id', () => {
  expect(drillsSchema.safeParse([DRILL, DRILL]).success).toBe(false);
});
