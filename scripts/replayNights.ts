// Runs the app's stage and smart-wake rules on polysomnography nights; see docs/sleep-analysis.md.
import { getErrorMessage } from '@server/getErrorMessage';
import { reportFailure, resolveArgumentPath } from './commandLine';
import { replayDirectory } from './nightReplay/replayDirectory';

try {
  const directories = process.argv.slice(2);
  if (directories.length !== 1) throw new Error('Usage: npm run replay:nights -- DIRECTORY');
  console.log(replayDirectory(resolveArgumentPath(directories[0])).join('\n'));
} catch (error) {
  reportFailure(getErrorMessage(error));
}
