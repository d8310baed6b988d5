// Draws the app icons and the splash image in assets/ from the mark in constants/appMark.json.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { launchBrowser } from '../automation/browser.mjs';
import { PROJECT_DIRECTORY } from './processes.mjs';

const IMAGE_SIZE = 1024;
// Android masks an adaptive icon to its central two thirds, often with a circle.
const ADAPTIVE_VIEW_BOX = '-30 -25 160 160';

const mark = JSON.parse(
  readFileSync(path.join(PROJECT_DIRECTORY, 'constants/appMark.json'), 'utf8'),
);

function drawTile(cornerRadius) {
  return `<rect width="100%" height="100%" rx="${cornerRadius}" fill="${mark.colors.tile}" />`;
}

function drawMark({ viewBox = `0 0 ${mark.size} ${mark.size}`, tile = '', colors = mark.colors }) {
  const { cx, cy, r } = mark.spot;
  return `<svg viewBox="${viewBox}" style="position: fixed; inset: 0">
    ${tile}
    <path d="${mark.linePath}" fill="none" stroke="${colors.line}" stroke-width="${mark.lineWidth}" />
    <circle cx="${cx}" cy="${cy}" r="${r}" fill="${colors.spot}" />
  </svg>`;
}

const SVG_BY_FILE_NAME = {
  'icon.png': drawMark({ tile: drawTile(0) }),
  'splash-icon.png': drawMark({ tile: drawTile(mark.cornerRadius) }),
  'adaptive-icon.png': drawMark({ viewBox: ADAPTIVE_VIEW_BOX }),
  'adaptive-icon-monochrome.png': drawMark({
    viewBox: ADAPTIVE_VIEW_BOX,
    colors: { line: 'black', spot: 'black' },
  }),
};

const browser = await launchBrowser();
const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
for (const [fileName, svg] of Object.entries(SVG_BY_FILE_NAME)) {
  await page.setContent(svg);
  await page.screenshot({
    path: path.join(PROJECT_DIRECTORY, 'assets', fileName),
    omitBackground: true,
  });
}
await browser.close();
