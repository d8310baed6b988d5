// Usage: node dev/scripts/checkExport.mjs <output directory of `expo export --source-maps`>
// Fails if a production bundle has a module from dev/ or __tests__/. Prints each platform's size.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|__tests__)\//;

const [outputDirectory = 'dist'] = process.argv.slice(2);

function readJson(filePath) {
  return JSON.parse(readFileSync(path.join(outputDirectory, filePath), 'utf8'));
}

function formatTotalSize(filePaths) {
  const sizes = filePaths.map((filePath) => statSync(path.join(outputDirectory, filePath)).size);
  return `${(sizes.reduce((sum, size) => sum + size, 0) / 1e6).toFixed(2)} MB`;
}

for (const platform of PLATFORMS) {
  const files = readJson('metadata.json').fileMetadata[platform];
  if (!files) throw new Error(`${outputDirectory} has no ${platform} bundle`);

  const { sources } = readJson(`${files.bundle}.map`);
  if (!sources.includes('/App.js')) {
    throw new Error(`The ${platform} source map has no /App.js, so its paths cannot be checked`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}`);
  }

  const assetPaths = files.assets.map((asset) => asset.path);
  console.log(
    `${platform}: ${formatTotalSize([files.bundle])} of bytecode, ${formatTotalSize(assetPaths)} of assets`,
  );
}
