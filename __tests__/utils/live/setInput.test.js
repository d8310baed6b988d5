import { listPickerOptions, parseSetInput, stepSetInput } from '../../../utils/live/setInput';

describe('parseSetInput', () => {
  test.each([
    ['1', '0', { attempts: 1, makes: 0 }],
    ['100', '100', { attempts: 100, makes: 100 }],
    [' 10 ', '07', { attempts: 10, makes: 7 }],
    ['１０', '７', { attempts: 10, makes: 7 }],
  ])('accepts attempts %j with makes %j', (attempts, makes, counts) => {
    expect(parseSetInput({ attempts, makes })).toEqual({ counts, error: null });
  });

  test('treats blank makes as incomplete, without an error', () => {
    expect(parseSetInput({ attempts: '10', makes: '' })).toEqual({ counts: null, error: null });
  });

  test.each(['', '0', '101', '1e1', 'ten'])('refuses attempts %j', (attempts) => {
    expect(parseSetInput({ attempts, makes: '' })).toEqual({
      counts: null,
      error: { field: 'attempts', message: 'Attempts must be from 1 to 100' },
    });
  });

  test.each([
    ['11', "Makes can't be more than attempts"],
    ['-1', "Makes can't be less than 0"],
    ['7.5', 'Enter makes as a whole number'],
    ['7/10', 'Enter makes as a whole number'],
  ])('refuses makes %j of 10 attempts', (makes, message) => {
    expect(parseSetInput({ attempts: '10', makes })).toEqual({
      counts: null,
      error: { field: 'makes', message },
    });
  });
});

describe('stepSetInput', () => {
  test.each([
    ['', 1, '1'],
    ['', -1, '0'],
    ['7', 1, '8'],
    ['10', 1, '10'],
    ['15', -1, '10'],
  ])('steps makes %j of 10 attempts by %i to %j', (makes, delta, expectedMakes) => {
    expect(stepSetInput({ attempts: '10', makes }, 'makes', delta).makes).toBe(expectedMakes);
  });

  test.each([
    ['1', -1],
    ['100', 1],
  ])('keeps attempts %j when stepped by %i', (attempts, delta) => {
    expect(stepSetInput({ attempts, makes: '' }, 'attempts', delta).attempts).toBe(attempts);
  });
});

describe('listPickerOptions', () => {
  test('lists makes from 0 to attempts', () => {
    expect(listPickerOptions({ attempts: '3', makes: '' }, 'makes')).toEqual([0, 1, 2, 3]);
  });

  test('ignores attempts above the limit', () => {
    expect(listPickerOptions({ attempts: '9999', makes: '' }, 'makes')).toEqual([0]);
  });
});
