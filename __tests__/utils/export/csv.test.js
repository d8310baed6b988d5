import { createCsv, createCsvFileName } from '../../../utils/export/csv';

const getCellText = (value) => createCsv(['Name'], [[value]]).split('\r\n')[1];

test('writes a byte order mark, the header and CRLF-separated rows', () => {
  expect(createCsv(['Name', 'FG%', 'Due'], [['Maya', 66.7, null]])).toBe(
    '\uFEFFName,FG%,Due\r\nMaya,66.7,',
  );
});

test.each(['=1+1', '+1', '-cmd', '@SUM(A1)'])('marks the formula %s as text', (name) => {
  expect(getCellText(name)).toBe(`"'${name}"`);
});

test.each(['3-2-1', '007', '1/2', '50%'])('marks the number-like name %s as text', (name) => {
  expect(getCellText(name)).toBe(`"'${name}"`);
});

test.each([
  ['Catch, shoot', '"Catch, shoot"'],
  ['The "Mamba"', '"The ""Mamba"""'],
])('quotes %s', (name, expectedText) => {
  expect(getCellText(name)).toBe(expectedText);
});

test.each(['Zoë Müller', '王小明', '🏀 Hawks', "O'Neal", '5 spots', '2027-01-08 18:30'])(
  'leaves %s unchanged',
  (text) => {
    expect(getCellText(text)).toBe(text);
  },
);

test.each([
  ['Tirs à 3 pöints', 'spotup-tirs-a-3-points-2027-01-08.csv'],
  ['../a/b: "c"', 'spotup-a-b-c-2027-01-08.csv'],
  ['🏀', 'spotup-2027-01-08.csv'],
])('names the file for %s %s', (title, expectedFileName) => {
  expect(createCsvFileName(title, '2027-01-08')).toBe(expectedFileName);
});
