// Usage: npm run import:forecast -- FILE.xml...
import { importForecast } from '@server/weather/importForecast';
import { runImportCommand } from './runImportCommand';

runImportCommand((database, bytes) => importForecast(database, bytes, Date.now()));
