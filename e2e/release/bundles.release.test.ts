import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { GENERATED_ASSETS_DIRECTORY, REPOSITORY_ROOT } from '@salname/dataset/node/paths';

const DIST_DIRECTORY = path.join(REPOSITORY_ROOT, 'frontend/dist');
const { fileMetadata } = JSON.parse(readFileSync(path.join(DIST_DIRECTORY, 'metadata.json'), 'utf8'));

function sumFileSizes(directory, relativePaths) {
  return relativePaths.reduce((total, relativePath) => total + statSync(path.join(directory, relativePath)).size, 0);
}

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  const bundlePath = path.join(DIST_DIRECTORY, fileMetadata[platform].bundle);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));

  test('contains app code and nothing from dev/, tests or the web renderer', () => {
    expect(sources).toContain('/frontend/src/AppRoot.tsx');
    expect(
      sources.filter((source) =>
        /^\/(dev|e2e|backend)\/|\.test\.|react-native-web\/|turkey-district-maps/.test(source),
      ),
    ).toEqual([]);
  });

  test('has at most 6 MB of Hermes bytecode', () => {
    expect(bundlePath).toMatch(/\.hbc$/);
    expect(statSync(bundlePath).size).toBeLessThanOrEqual(6e6);
  });
});

test('the bundled data and geometry take at most 12 MB', () => {
  const dataFiles = readdirSync(GENERATED_ASSETS_DIRECTORY, { recursive: true }).filter((name) =>
    /\.(db|geo)$/.test(name),
  );
  expect(sumFileSizes(GENERATED_ASSETS_DIRECTORY, dataFiles)).toBeLessThanOrEqual(12e6);
});
