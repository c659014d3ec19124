import { z } from 'zod';

import { type AnyRecord, getRecordKey, mapTables, TABLE_NAMES, type TableName, tableSchemas } from '../tables';
import { type Delta, deltaHeaderSchema, InvalidPayloadError, type Manifest, manifestSchema } from './protocol';

/** A timer costs up to a frame on a phone, so validation yields by elapsed time and not after each batch. */
const MAX_TASK_MS = 30;
const BATCH_ROW_COUNT = 500;

/** Leaves the records unchecked, since checking a snapshot in one call would block the UI. */
const deltaEnvelopeSchema = deltaHeaderSchema.extend({
  tables: z.object(
    mapTables(() => z.object({ changed: z.custom<unknown[]>(Array.isArray), removed: z.array(z.string()) })),
  ),
});

/** Returns a function that yields to the event loop once the current task has run for MAX_TASK_MS. */
function createYielder(): () => Promise<void> {
  let taskStartTime = performance.now();
  return async () => {
    if (performance.now() - taskStartTime < MAX_TASK_MS) return;
    await new Promise((resolve) => setTimeout(resolve, 0));
    taskStartTime = performance.now();
  };
}

function parseJson<Output>(text: string, schema: z.ZodType<Output>): Output {
  try {
    return schema.parse(JSON.parse(text));
  } catch (error) {
    throw new InvalidPayloadError(error instanceof z.ZodError ? z.prettifyError(error) : String(error));
  }
}

async function validateRecords(
  table: TableName,
  records: unknown[],
  removedKeys: string[],
  yieldIfDue: () => Promise<void>,
): Promise<void> {
  if (records.length === 0) return;
  const batchSchema = z.compile(z.array(tableSchemas[table]));
  const keys = new Set(removedKeys);
  for (let offset = 0; offset < records.length; offset += BATCH_ROW_COUNT) {
    await yieldIfDue();
    const batch = records.slice(offset, offset + BATCH_ROW_COUNT);
    if (!batchSchema.validate(batch)) {
      const errors = batch.map((record) => tableSchemas[table].safeParse(record).error);
      const index = errors.findIndex(Boolean);
      throw new InvalidPayloadError(
        `${table}.changed[${offset + index}]: ${z.prettifyError(errors[index] as z.ZodError)}`,
      );
    }
    batch.forEach((record, index) => {
      const key = getRecordKey(table, record as AnyRecord);
      if (keys.has(key)) throw new InvalidPayloadError(`${table}.changed[${offset + index}]: duplicate key ${key}`);
      keys.add(key);
    });
  }
}

/** Throws InvalidPayloadError. */
export function parseManifest(bytes: Uint8Array): Manifest {
  return parseJson(new TextDecoder().decode(bytes), manifestSchema);
}

/** Checks every record's schema and key, yielding between batches. Throws InvalidPayloadError. */
export async function parseDelta(bytes: Uint8Array): Promise<Delta> {
  const yieldIfDue = createYielder();
  const text = new TextDecoder().decode(bytes);
  await yieldIfDue();
  const delta = parseJson(text, deltaEnvelopeSchema);
  for (const table of TABLE_NAMES) {
    await validateRecords(table, delta.tables[table].changed, delta.tables[table].removed, yieldIfDue);
  }
  return delta as Delta;
}
