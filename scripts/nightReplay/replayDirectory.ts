import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { getErrorMessage } from '@server/getErrorMessage';
import { parseNightCsv } from './parseNightCsv';
import { FIRST_TARGET_SEC, type NightReplay, replayNight } from './replayNight';
import { summarizeReplays } from './summarizeReplays';

/** Excludes the metadata files of macOS (._name) and the lock files of Excel (~$name). */
const CSV_FILE_NAME = /^[^.~].*\.csv$/i;

/** Returns one JSON line for each CSV file in `directory`, then one for all of them. */
export function replayDirectory(directory: string): string[] {
  const fileNames = readdirSync(directory)
    .filter((name) => CSV_FILE_NAME.test(name))
    .sort();
  const replays = fileNames.map((fileName) => replayFile(join(directory, fileName)));
  const total = { nightCount: replays.length, ...summarizeReplays(replays) };
  if (total.alarmCount === 0) {
    throw new Error(
      `${directory}: Expected a .csv file with a night longer than ${FIRST_TARGET_SEC} s`,
    );
  }
  const nights = replays.map((replay, index) => ({
    file: fileNames[index],
    ...summarizeReplays([replay]),
  }));
  return [...nights, total].map((summary) => JSON.stringify(summary));
}

function replayFile(filePath: string): NightReplay {
  try {
    return replayNight(parseNightCsv(readFileSync(filePath)));
  } catch (error) {
    throw new Error(`${filePath}: ${getErrorMessage(error)}`, { cause: error });
  }
}
