import { InvalidDataError, readDataDirectory } from '../dataDirectory';
import { DATA_DIRECTORY, GENERATED_ASSETS_DIRECTORY } from '../paths';
import { type BoundarySource, buildGeometry } from './buildGeometry';

/** Builds the app's geometry assets. Bad input is printed and sets the exit code. */
export async function runGeometryCommand(source: BoundarySource): Promise<void> {
  try {
    console.log(await buildGeometry(source, readDataDirectory(DATA_DIRECTORY).dataset, GENERATED_ASSETS_DIRECTORY));
  } catch (error) {
    if (!(error instanceof InvalidDataError)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}
