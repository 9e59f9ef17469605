// Usage: npm run import:addresses -- FILE.csv...
import { importTowns } from '@server/places/address/importTowns';
import { runImportCommand } from './runImportCommand';

runImportCommand((database, bytes) => `${importTowns(database, bytes)} towns imported`);
