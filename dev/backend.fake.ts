import type { AxiosInstance, InternalAxiosRequestConfig } from 'axios';
import { type ErrorCode, STATUS_BY_ERROR_CODE } from '@contracts/errors';
import type { Place, PlacesResponse } from '@contracts/places';
import type { Forecast, WeatherCode } from '@contracts/weather';
import { FREE_ENTITLEMENT } from '~/domain/entitlement/entitlement';
import { createHttpClient } from '~/services/api/httpClient';
import type { FakeDevices } from './devices.fake';
import { decodeReceipt } from './receipt';

export const FAKE_SIGN_IN_CODE = '246810';
export const FAKE_STATION: Place = {
  name: '渋谷駅',
  address: '東京都渋谷区',
  lat: 35.658,
  lon: 139.7016,
  precision: 'station',
};

export interface FakeRequest {
  /** The method and the path, such as `POST /travel`. */
  route: string;
  /** The JSON body or the query parameters. */
  input: Record<string, unknown>;
}

export interface FakeResponse {
  status: number;
  data?: unknown;
}

type RouteHandler = (input: FakeRequest['input']) => FakeResponse | Promise<FakeResponse>;

export function buildErrorResponse(code: ErrorCode): FakeResponse {
  return { status: STATUS_BY_ERROR_CODE[code], data: { code, message: code } };
}

export function buildTravelResponse(minutes: number, trafficDelayMin = 0): FakeResponse {
  return {
    status: 200,
    data: { minutes, trafficDelayMin, legs: [{ kind: 'ride', label: '電車', minutes }] },
  };
}

/**
 * Answers the app's HTTP client without a socket, with values that a test sets. The preview and the
 * Chromium journeys use the real server instead.
 */
export class FakeBackend {
  travelMin = 40;
  trafficDelayMin = 0;
  weatherCode: WeatherCode | null = 'clear';
  places: PlacesResponse = { places: [FAKE_STATION], isConfident: true };
  entitlement = FREE_ENTITLEMENT;
  readonly requests: FakeRequest[] = [];
  /** Replace a handler to delay or break its route. A route without a handler answers 204. */
  readonly handlers: Partial<Record<string, RouteHandler>> = {
    'POST /auth/verify': ({ code }) =>
      code === FAKE_SIGN_IN_CODE
        ? { status: 200, data: { token: `token-${this.requests.length}` } }
        : buildErrorResponse('invalid_code'),
    'GET /entitlement': () => ({ status: 200, data: this.entitlement }),
    'POST /entitlement/receipt': ({ receipt }) => this.acceptReceipt(String(receipt)),
    'GET /places': () => ({ status: 200, data: this.places }),
    'GET /stations': () => ({ status: 200, data: { places: [FAKE_STATION] } }),
    'POST /travel': () =>
      buildTravelResponse(this.travelMin + this.trafficDelayMin, this.trafficDelayMin),
    'GET /weather': () => this.buildForecastResponse(),
  };
  private readonly devices: Pick<FakeDevices, 'clock' | 'network'>;

  constructor(devices: Pick<FakeDevices, 'clock' | 'network'>) {
    this.devices = devices;
  }

  createHttpClient(): AxiosInstance {
    const httpClient = createHttpClient(null);
    httpClient.defaults.adapter = async (config) => {
      const { status, data } = await this.handleRequest(config);
      return { status, data, statusText: '', headers: {}, config };
    };
    return httpClient;
  }

  private async handleRequest({
    method,
    url,
    data,
    params,
  }: InternalAxiosRequestConfig): Promise<FakeResponse> {
    this.devices.network.assertOnline();
    const request = {
      route: `${method?.toUpperCase()} ${url}`,
      input: data ? JSON.parse(data) : params,
    };
    this.requests.push(request);
    return this.handlers[request.route]?.(request.input) ?? { status: 204 };
  }

  private acceptReceipt(receipt: string): FakeResponse {
    const purchase = decodeReceipt(receipt);
    if (!purchase) return buildErrorResponse('invalid_receipt');
    const { source, expiresAt } = purchase;
    const trialUsed = this.entitlement.trialUsed || source === 'trial';
    this.entitlement =
      expiresAt > this.devices.clock.getNow()
        ? { premium: true, source, expiresAt: new Date(expiresAt).toISOString(), trialUsed }
        : { ...FREE_ENTITLEMENT, trialUsed };
    return { status: 200, data: this.entitlement };
  }

  private buildForecastResponse(): FakeResponse {
    if (!this.weatherCode) return buildErrorResponse('no_forecast');
    const forecast: Forecast = {
      weatherCode: this.weatherCode,
      precipitationPercent: 30,
      temperatureC: 4,
      minTemperatureC: 1,
      maxTemperatureC: 9,
      areaName: '東京地方',
      issuedAt: new Date(this.devices.clock.getNow()).toISOString(),
    };
    return { status: 200, data: forecast };
  }
}
