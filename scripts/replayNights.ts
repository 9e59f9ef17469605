// Runs the app's stage and smart-wake rules on polysomnography nights; see docs/sleep-analysis.md.
import { resolve } from 'node:path';
import { getErrorMessage } from '@server/getErrorMessage';
import { replayDirectory } from './nightReplay/replayDirectory';

try {
  const directories = process.argv.slice(2);
  if (directories.length !== 1) throw new Error('Usage: npm run replay:nights -- DIRECTORY');
  // npm runs scripts in the package root and puts the caller's directory in INIT_CWD.
  console.log(replayDirectory(resolve(process.env.INIT_CWD ?? '.', directories[0])).join('\n'));
} catch (error) {
  console.error(getErrorMessage(error));
  process.exitCode = 1;
}
