import path from 'node:path';
import { parseArgs } from 'node:util';

import { SetupError } from '../scripts/processes.mjs';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 360, height: 640 },
];

const USAGE = `Usage: npm run screenshots -- [options]
  --output-dir DIR   where to write the pictures (default: screenshots)
  --only A,B         run the scenarios whose "<screen>-<scenario>" starts with A or B
  --width 360|390    capture one size instead of both
  --jobs N           how many scenarios run at once (default: 2)`;

function parseArguments() {
  try {
    return parseArgs({
      options: {
        'output-dir': { type: 'string', default: 'screenshots' },
        only: { type: 'string', default: '' },
        width: { type: 'string' },
        jobs: { type: 'string', default: '2' },
      },
    }).values;
  } catch (error) {
    throw new SetupError(`${error.message}\n${USAGE}`);
  }
}

export function readOptions() {
  const { 'output-dir': outputDirectory, only, width, jobs } = parseArguments();
  const viewports = VIEWPORTS.filter((viewport) => !width || viewport.width === Number(width));
  if (viewports.length === 0) throw new SetupError(`--width ${width} is not a size.\n${USAGE}`);
  if (!/^[1-9]\d*$/.test(jobs)) throw new SetupError(`--jobs ${jobs} is not a count.\n${USAGE}`);

  return {
    outputDirectory: path.resolve(outputDirectory),
    prefixes: only.split(','),
    viewports,
    jobCount: Number(jobs),
  };
}
