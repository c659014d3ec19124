/** Builds the geometry of a release, which needs a real boundary file. */
import { findBoundaryFile } from '../src/node/geometry/boundaryFile';
import { createFileSource } from '../src/node/geometry/buildGeometry';
import { runGeometryCommand } from '../src/node/geometry/command';
import { EXTERNAL_DATA_DIRECTORY } from '../src/node/paths';

const boundaryPath = findBoundaryFile(EXTERNAL_DATA_DIRECTORY);
if (boundaryPath) {
  await runGeometryCommand(createFileSource(boundaryPath));
} else {
  console.error(
    `A release needs boundaries.topojson or boundaries.geojson in ${EXTERNAL_DATA_DIRECTORY}.\n` +
      "Export OpenStreetMap's admin_level=6 relations for Türkiye as GeoJSON, or download the TUR ADM2 file from\n" +
      'geoboundaries.org. Set EXTERNAL_DATA_DIRECTORY to use another directory. See docs/map.md.',
  );
  process.exitCode = 1;
}
