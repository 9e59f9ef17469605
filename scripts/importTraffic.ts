// Usage: npm run import:traffic -- FILE.json...
import { importTraffic } from '@server/travel/traffic/importTraffic';
import { runImportCommand } from './runImportCommand';

runImportCommand(importTraffic);
