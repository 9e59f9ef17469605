import axios, { type AxiosInstance } from 'axios';
import type { WeatherCode } from '@contracts/weather';
import { MINUTE_MS } from '~/domain/time/units';

/** Calls the /dev routes of the dev server. */
export class DevServerClient {
  private readonly httpClient: AxiosInstance;
  private clockUpdate = { offsetMs: Infinity, result: Promise.resolve() };

  constructor(baseURL: string) {
    this.httpClient = axios.create({ baseURL });
  }

  async readSignInCode(): Promise<string> {
    return (await this.httpClient.get('/dev/mail')).data.code;
  }

  async setWeather(weatherCode: WeatherCode | null): Promise<void> {
    await this.httpClient.put('/dev/weather', { weatherCode });
  }

  async setCongestion(isCongested: boolean): Promise<void> {
    await this.httpClient.put('/dev/congestion', { isCongested });
  }

  /** Sets the server's clock to `now` unless it is already within a minute of it. */
  synchronizeClock(now: number): Promise<void> {
    const offsetMs = now - Date.now();
    if (Math.abs(offsetMs - this.clockUpdate.offsetMs) >= MINUTE_MS)
      this.clockUpdate = { offsetMs, result: this.setClock(now) };
    return this.clockUpdate.result;
  }

  private async setClock(now: number): Promise<void> {
    try {
      await this.httpClient.put('/dev/clock', { now });
    } catch (error) {
      this.clockUpdate.offsetMs = Infinity;
      throw error;
    }
  }
}
