import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY } from './projectDirectory';
import { runExpo } from './runExpo';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist');
const PLATFORMS = ['ios', 'android'];
const EXCLUDED_DIRECTORIES = ['dev', 'scripts', 'server', 'tests'];
/** Source maps give each path from the project root, with a leading slash. */
const ENTRY_SOURCE = '/index.ts';

/** The Hermes compiler has no Linux build for Arm. */
function canCompileBytecode(): boolean {
  return process.platform !== 'linux' || process.arch === 'x64';
}

function exportBundles(): void {
  runExpo(PROJECT_DIRECTORY, [
    'export',
    '--source-maps',
    ...['--output-dir', OUTPUT_DIRECTORY],
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...(canCompileBytecode() ? [] : ['--no-bytecode']),
  ]);
}

function listBundleSources(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => {
      const sourceMap: { sources: string[] } = JSON.parse(
        readFileSync(path.join(directory, fileName), 'utf8'),
      );
      return sourceMap.sources;
    });
}

function checkBundleSources(platform: string): void {
  const sources = listBundleSources(platform);
  // With another path format the check below would pass without matching anything.
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`The ${platform} source map does not list ${ENTRY_SOURCE}`);
  }
  const excludedSources = sources.filter((source) =>
    EXCLUDED_DIRECTORIES.some((directory) => source.startsWith(`/${directory}/`)),
  );
  if (excludedSources.length > 0) {
    throw new Error(`The ${platform} bundle must not contain ${excludedSources.join(', ')}`);
  }
  console.log(
    `${platform}: ${sources.length} sources, none from ${EXCLUDED_DIRECTORIES.join(', ')}`,
  );
}

exportBundles();
PLATFORMS.forEach(checkBundleSources);
