import { mkdtempSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { replayDirectory } from '@scripts/nightReplay/replayDirectory';
import { createTemporaryDirectory } from '@tests/support/temporaryDirectory';
import { buildEpochs, formatCsv } from './syntheticNight';

const rootDirectory = createTemporaryDirectory();
const QUIET_NIGHT = formatCsv(buildEpochs(249));

function replayFiles(contentByFileName: Record<string, string>) {
  const directory = mkdtempSync(join(rootDirectory, 'nights-'));
  for (const [fileName, content] of Object.entries(contentByFileName)) {
    writeFileSync(join(directory, fileName), content);
  }
  return replayDirectory(directory).map((line) => JSON.parse(line));
}

describe('replayDirectory', () => {
  it('pools the alarms of all nights in the last line', () => {
    const lines = replayFiles({
      'a.csv': QUIET_NIGHT,
      'b.csv': formatCsv(buildEpochs(249, [240, 241])),
    });

    expect(lines.at(-1)).toMatchObject({
      alarmCount: 4,
      smartWakeOrN1Rate: 0.5,
      fixedWakeOrN1Rate: 0.25,
      meanEarlyMin: 0.875,
    });
  });

  it('reports the share of deep sleep that the app estimates', () => {
    expect(replayFiles({ 'a.csv': QUIET_NIGHT })[0]).toMatchObject({
      file: 'a.csv',
      estimatedDeepShare: 0.94,
    });
  });

  it('reads only visible CSV files', () => {
    const lines = replayFiles({ 'A.CSV': QUIET_NIGHT, '._A.CSV': '', 'README.md': '' });

    expect(lines.at(-1).nightCount).toBe(1);
  });

  it('names an invalid file', () => {
    expect(() => replayFiles({ 'a.csv': QUIET_NIGHT, 'b.csv': 'text' })).toThrow(
      'b.csv: Expected a CSV header',
    );
  });

  it('rejects a directory without a night of four hours', () => {
    expect(() => replayFiles({ 'a.csv': formatCsv(buildEpochs(60)) })).toThrow(
      'longer than 14400 s',
    );
  });
});
