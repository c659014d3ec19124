import { InvalidPayloadError } from '@salname/dataset/sync/protocol';

import { isDiskFullError } from '@/database/sqliteErrors';
import { DownloadError, type DownloadFailureReason } from '@/lib/download';

import { UnsupportedSchemaError } from './syncDataset';

/** One value for each explanation that the user can be given. */
export type SyncFailure =
  'unreachable' | 'timeout' | 'serverError' | 'invalidData' | 'appOutdated' | 'diskFull' | 'writeFailed';

const DOWNLOAD_FAILURES: Record<DownloadFailureReason, SyncFailure> = {
  noApiUrl: 'unreachable',
  network: 'unreachable',
  aborted: 'unreachable',
  timeout: 'timeout',
  httpStatus: 'serverError',
  tooLarge: 'invalidData',
  checksumMismatch: 'invalidData',
};

export function getSyncFailure(error: unknown): SyncFailure {
  if (error instanceof DownloadError) return DOWNLOAD_FAILURES[error.reason];
  if (error instanceof InvalidPayloadError) return 'invalidData';
  if (error instanceof UnsupportedSchemaError) return 'appOutdated';
  return isDiskFullError(error) ? 'diskFull' : 'writeFailed';
}
