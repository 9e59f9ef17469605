// Usage: npx tsx scripts/detector/fitDetector.ts CLIP_DIRECTORY
// Fits the detector's weights, writes them to scoreModel.json and prints the accuracy, with and
// without cross-validation. docs/sound-detection.md describes the directory.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { readClips } from './clips';
import { assignFolds, evaluateClips, FOLD_COUNT } from './evaluation';
import { listExamples } from './examples';
import { fitModel } from './fitModel';
import { synthesizeClips } from './syntheticClips';

const MODEL_PATH = join(__dirname, '../../src/domain/audio/scoreModel.json');
const SNR_DB_BY_CONDITION = { near: 25, far: 10 };

function fitDetector(clipDirectory: string): void {
  const clips = readClips(clipDirectory);
  const examples = [...listExamples(clips), ...listExamples(synthesizeClips())];
  const model = fitModel(examples);
  writeFileSync(MODEL_PATH, `${JSON.stringify(model, null, 2)}\n`);

  const foldsBySource = assignFolds(clips);
  const foldModels = Array.from({ length: FOLD_COUNT }, (_, fold) =>
    fitModel(examples.filter(({ source }) => foldsBySource[source] !== fold)),
  );
  for (const [condition, snrDb] of Object.entries(SNR_DB_BY_CONDITION)) {
    console.table({
      [`${condition}, fitted`]: evaluateClips(clips, snrDb, () => model),
      [`${condition}, cross-validated`]: evaluateClips(
        clips,
        snrDb,
        ({ source }) => foldModels[foldsBySource[source]],
      ),
    });
  }
}

if (process.argv.length === 3) {
  fitDetector(process.argv[2]);
} else {
  console.error('Expected one CLIP_DIRECTORY argument');
  process.exitCode = 1;
}
