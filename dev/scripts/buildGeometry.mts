/** Builds the geometry for development, from schematic boundaries when there is no boundary file. */
import { findBoundaryFile } from '@salname/dataset/node/geometry/boundaryFile';
import { createFileSource } from '@salname/dataset/node/geometry/buildGeometry';
import { runGeometryCommand } from '@salname/dataset/node/geometry/command';
import { EXTERNAL_DATA_DIRECTORY } from '@salname/dataset/node/paths';

import { schematicSource } from '../geometry/schematicSource.mjs';

const boundaryPath = findBoundaryFile(EXTERNAL_DATA_DIRECTORY);
if (!boundaryPath) console.log(`No boundary file in ${EXTERNAL_DATA_DIRECTORY}: using schematic boundaries.`);
await runGeometryCommand(boundaryPath ? createFileSource(boundaryPath) : schematicSource);
