import dayjs from 'dayjs';
import Papa from 'papaparse';

const MAX_SLUG_LENGTH = 40;

const FORMULA_PATTERN = /^[=+\-@\t\r]/;
// A spreadsheet would turn a name such as "3-2-1" or "007" into a date or a number.
const NUMERIC_TEXT_PATTERN = /^(?!\d{4}-\d{2}-\d{2})[\d\s.,:/%-]+$/;
const ESCAPED_TEXT_PATTERN = new RegExp(`${FORMULA_PATTERN.source}|${NUMERIC_TEXT_PATTERN.source}`);

/** Formats time as a local "2027-01-08 18:30", which spreadsheets parse as a date and time. */
export function formatCsvTime(time) {
  return dayjs(time).format('YYYY-MM-DD HH:mm');
}

/**
 * Returns the CSV text for columns (the header) and rows (arrays of strings, numbers and nulls).
 * A string that a spreadsheet would evaluate is prefixed with an apostrophe, which marks it as text.
 */
export function createCsv(columns, rows) {
  // Without the byte order mark, Excel does not decode the file as UTF-8.
  return (
    Papa.BYTE_ORDER_MARK +
    Papa.unparse([columns, ...rows], { escapeFormulae: ESCAPED_TEXT_PATTERN })
  );
}

/** Returns a file name that is valid on every file system, whatever characters title contains. */
export function createCsvFileName(title, date) {
  const words = title
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '')
    .toLowerCase()
    .slice(0, MAX_SLUG_LENGTH)
    .match(/[a-z0-9]+/g);
  return `${['spotup', ...(words ?? []), date].join('-')}.csv`;
}
