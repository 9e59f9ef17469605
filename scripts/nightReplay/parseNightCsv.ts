import { z } from 'zod';
import { parseSpreadsheetCsv } from '@server/text/parseSpreadsheetCsv';
import { MAX_SESSION_MIN } from '~/domain/session/sleepSession';

export const EPOCH_SEC = 30;
const MAX_NIGHT_SEC = MAX_SESSION_MIN * 60;

/** An integer as a spreadsheet formats it: 1230, 1,230 or 1230.0. */
const integerTextSchema = z
  .string()
  .transform((text) => text.replace(/[.,]0{1,2}$/, ''))
  .pipe(z.string().regex(/^(\d+|\d{1,3}([, ]\d{3})+)$/, 'a non-negative integer'))
  .transform((text) => Number(text.replace(/\D/g, '')));

const rowSchema = z.object({
  time_sec: integerTextSchema,
  stage: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['wake', 'n1', 'n2', 'n3', 'rem'], 'wake, n1, n2, n3 or rem')),
  moved: z
    .union([z.stringbool(), integerTextSchema.pipe(z.literal([0, 1]))], '0 or 1')
    .transform(Boolean),
});

/** One scored 30-second epoch of polysomnography. */
export interface Epoch {
  /** Seconds since the first epoch of the night. */
  startSec: number;
  stage: z.infer<typeof rowSchema>['stage'];
  hasMovement: boolean;
}

/** Returns the epochs of one night in time order. Throws on invalid content. */
export function parseNightCsv(bytes: Buffer): Epoch[] {
  const records = parseSpreadsheetCsv(bytes, rowSchema)
    .map(({ row, lineNumber }) => ({ ...row, lineNumber }))
    .sort((left, right) => left.time_sec - right.time_sec);
  if (records.length === 0) throw new Error('Expected at least one row below the header');

  return records.map(({ time_sec: timeSec, stage, moved, lineNumber }, index) => {
    if (timeSec === records[index - 1]?.time_sec) {
      throw new Error(`Line ${lineNumber}: time_sec ${timeSec} occurs twice`);
    }
    const startSec = timeSec - records[0].time_sec;
    if (startSec % EPOCH_SEC !== 0 || startSec > MAX_NIGHT_SEC) {
      throw new Error(
        `Line ${lineNumber}: time_sec must exceed the first epoch's by a multiple of ${EPOCH_SEC} up to ${MAX_NIGHT_SEC}, received ${timeSec}`,
      );
    }
    return { startSec, stage, hasMovement: moved };
  });
}
