import { spawnSync, type SpawnSyncReturns } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildScene, SPEECH } from '@tests/domain/audio/scenes';
import { createTemporaryDirectory } from '@tests/support/temporaryDirectory';
import { encodeWav } from '~/domain/audio/wav';

const workingDirectory = createTemporaryDirectory();

function runCommand(...commandArguments: string[]) {
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', 'scripts/analyzeAudio.ts', ...commandArguments],
    {
      encoding: 'utf8',
      env: { ...process.env, INIT_CWD: workingDirectory },
    },
  );
}

describe('analyze:audio', () => {
  let result: SpawnSyncReturns<string>;

  beforeAll(() => {
    writeFileSync(join(workingDirectory, '寝言 1.WAV'), encodeWav(buildScene([SPEECH])));
    writeFileSync(join(workingDirectory, 'notes.wav'), 'This file is text.');
    writeFileSync(join(workingDirectory, 'quiet.wav'), encodeWav(buildScene([])));
    result = runCommand('寝言 1.WAV', 'notes.wav', 'missing.wav', 'quiet.wav');
  });

  it('prints one JSON line for each valid file, in argument order', () => {
    const lines = result.stdout.trim().split('\n');

    expect(lines.map((line) => JSON.parse(line))).toEqual([
      {
        file: '寝言 1.WAV',
        events: [
          {
            kind: 'talk',
            startSec: expect.closeTo(4, 0),
            durationSec: expect.closeTo(3, 0),
            peakDb: expect.closeTo(60, -1),
          },
        ],
      },
      { file: 'quiet.wav', events: [] },
    ]);
  });

  it.each(['notes.wav', 'missing.wav'])('names the unreadable file %s', (fileName) => {
    expect(result.stderr).toContain(`${fileName}: not a readable WAV file`);
  });

  it('exits with 1 when a file is unreadable', () => {
    expect(result.status).toBe(1);
  });

  it('rejects an unknown playback sound', () => {
    expect(runCommand('--playback', 'radio', 'quiet.wav').stderr).toMatch(
      /^--playback must be one of rain, .*, received radio/,
    );
  });
});
