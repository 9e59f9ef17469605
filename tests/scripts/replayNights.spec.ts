import { spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createTemporaryDirectory } from '@tests/support/temporaryDirectory';
import { buildEpochs, formatCsv } from './nightReplay/syntheticNight';

const workingDirectory = createTemporaryDirectory();

function runCommand(directory: string) {
  return spawnSync(process.execPath, ['--import', 'tsx', 'scripts/replayNights.ts', directory], {
    encoding: 'utf8',
    env: { ...process.env, INIT_CWD: workingDirectory },
  });
}

describe('replay:nights', () => {
  it("ends with the JSON summary of a directory relative to the caller's", () => {
    writeFileSync(join(workingDirectory, 'night.csv'), formatCsv(buildEpochs(240, [230, 231])));

    const [lastLine] = runCommand('.').stdout.trim().split('\n').slice(-1);

    expect(JSON.parse(lastLine)).toMatchObject({ nightCount: 1, meanEarlyMin: 8.5 });
  });

  it('fails with the name of a missing directory', () => {
    expect(runCommand('missing')).toMatchObject({
      status: 1,
      stderr: expect.stringContaining(join(workingDirectory, 'missing')),
    });
  });
});
