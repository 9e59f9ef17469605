import type { WeatherCode } from '@contracts/weather';
import type { Database } from '@server/database/openDatabase';
import { writeSampleForecasts } from './sampleForecasts';
import { writeSampleTraffic } from './sampleTraffic';

/** The dev server's clock, weather and congestion. The sample data follows the clock. */
export class SimulatedConditions {
  private readonly database: Database;
  private clockOffsetMs = 0;
  private weatherCode: WeatherCode | null = 'clear';
  private isCongested = false;

  constructor(database: Database) {
    this.database = database;
  }

  getNow(): number {
    return Date.now() + this.clockOffsetMs;
  }

  /** The clock continues to run from `now`. */
  setNow(now: number): void {
    this.clockOffsetMs = now - Date.now();
    this.writeSamples();
  }

  setWeather(weatherCode: WeatherCode | null): void {
    this.weatherCode = weatherCode;
    this.writeSamples();
  }

  setCongestion(isCongested: boolean): void {
    this.isCongested = isCongested;
    this.writeSamples();
  }

  writeSamples(): void {
    writeSampleForecasts(this.database, this.weatherCode, this.getNow());
    writeSampleTraffic(this.database, this.isCongested, this.getNow());
  }
}
