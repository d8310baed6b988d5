import { createFeedSections, formatEventTime } from '../../../utils/coach/feed';

const NOW = Date.UTC(2027, 0, 8, 18, 0);
const PLAYERS = [{ userId: 'maya', displayName: 'Maya O.', teamName: 'Northside Varsity' }];
const WORKOUT_FIELDS = { assignmentId: 'assignment-1', workoutName: 'Corner Threes' };

function createEvent(type, payload, fields) {
  return { id: type, type, userId: 'maya', payload, createdAt: NOW, ...fields };
}

function createTotalsEvent(type, sessionId, makes, attempts) {
  return createEvent(type, { ...WORKOUT_FIELDS, sessionId, makes, attempts });
}

function listRowTexts(events) {
  return createFeedSections(events, PLAYERS).flatMap(({ data }) =>
    data.map(({ title, subtitle }) => `${title}: ${subtitle}`),
  );
}

describe('createFeedSections', () => {
  test.each([
    ['joined', {}, 'Maya O. joined the team: Northside Varsity'],
    ['started', WORKOUT_FIELDS, 'Maya O. started: Corner Threes'],
    [
      'sessionSaved',
      { sessionId: 'a', makes: 17, attempts: 40 },
      'Maya O. saved a session: 17/40 · 42.5%',
    ],
  ])('describes a %s event', (type, payload, expectedText) => {
    expect(listRowTexts([createEvent(type, payload)])).toEqual([expectedText]);
  });

  test('draws a completion and its session totals as one row', () => {
    const events = [
      createTotalsEvent('sessionSaved', 'a', 35, 60),
      createTotalsEvent('completed', 'a', 35, 60),
    ];

    expect(listRowTexts(events)).toEqual(['Maya O. finished: Corner Threes · 35/60']);
  });

  test("keeps each session's totals when a workout took two sessions", () => {
    const events = [
      createTotalsEvent('sessionSaved', 'b', 4, 10),
      createTotalsEvent('completed', 'b', 11, 20),
      createTotalsEvent('sessionSaved', 'a', 7, 10),
    ];

    expect(listRowTexts(events)).toEqual([
      'Maya O. finished: Corner Threes · 11/20 · last session 4/10',
      'Maya O. saved a session: Corner Threes · 7/10',
    ]);
  });

  test('omits the events of a user who is not on the roster', () => {
    expect(listRowTexts([createEvent('joined', {}, { userId: 'removed' })])).toEqual([]);
  });

  test('starts a section at local midnight', () => {
    const times = [NOW, Date.UTC(2027, 0, 8), Date.UTC(2027, 0, 8) - 1];
    const sections = createFeedSections(
      times.map((createdAt) => createEvent('joined', {}, { createdAt })),
      PLAYERS,
    );

    expect(sections.map(({ date, data }) => [date, data.length])).toEqual([
      ['2027-01-08', 2],
      ['2027-01-07', 1],
    ]);
  });
});

test.each([
  ['2027-01-08T18:00:30Z', 'now'],
  ['2027-01-08T17:59:01Z', 'now'],
  ['2027-01-08T17:51:00Z', '9 min'],
  ['2027-01-08T14:30:00Z', '3 h'],
  ['2027-01-07T18:40:00Z', '6:40 PM'],
])('formatEventTime formats %s at 18:00 as "%s"', (isoTime, expectedText) => {
  expect(formatEventTime(Date.parse(isoTime), NOW)).toBe(expectedText);
});
