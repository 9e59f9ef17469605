import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import { z } from 'zod';
import { verifyResponseSchema } from '@contracts/auth';
import { type ButlerPlan, butlerPlanSchema, type ButlerRequest } from '@contracts/butler';
import type { Coordinate } from '@contracts/common';
import { type Entitlement, entitlementSchema } from '@contracts/entitlement';
import {
  MAX_PLACE_QUERY_LENGTH,
  type Place,
  type PlacesResponse,
  placesResponseSchema,
  stationsResponseSchema,
} from '@contracts/places';
import { type TravelRequest, type TravelResponse, travelResponseSchema } from '@contracts/travel';
import { type Forecast, forecastSchema } from '@contracts/weather';
import type { TokenStore } from '~/services/storage/types';
import { createEmitter, type Unsubscribe } from '~/services/subscription';
import { ApiError, hasErrorCode } from './ApiError';
import { sendRequest } from './httpClient';
import { truncateText } from './truncateText';

/** A failed request rejects with an `ApiError`. */
export interface ApiClient {
  requestCode(email: string): Promise<void>;
  /** Returns the session token. */
  verifyCode(email: string, code: string): Promise<string>;
  /** Deletes the stored token at once, then revokes it on the server. */
  deleteSession(): Promise<void>;
  deleteAccount(): Promise<void>;
  getEntitlement(): Promise<Entitlement>;
  startTrial(): Promise<Entitlement>;
  submitReceipt(receipt: string): Promise<Entitlement>;
  searchPlaces(text: string, origin: Coordinate | null): Promise<PlacesResponse>;
  listNearbyStations(position: Coordinate): Promise<Place[]>;
  getTravel(request: TravelRequest): Promise<TravelResponse>;
  /** Returns null when the server has no forecast for the position and time. */
  getForecast(position: Coordinate, at: number): Promise<Forecast | null>;
  generateButlerPlan(request: ButlerRequest): Promise<ButlerPlan>;
  setButlerTaskDone(taskId: string, done: boolean): Promise<void>;
  subscribeToSessionExpiry(listener: () => void): Unsubscribe;
}

/** Refuses a body, so that a proxy's page with status 200 confirms nothing. */
const emptyBodySchema = z
  .literal('')
  .nullish()
  .transform(() => undefined);

/** Keeps a place's name and address out of requests. */
export function pickCoordinate({ lat, lon }: Coordinate): Coordinate {
  return { lat, lon };
}

export function createApiClient(httpClient: AxiosInstance, tokenStore: TokenStore): ApiClient {
  const sessionExpiry = createEmitter();

  /** A response that arrives after sign-out or a new sign-in belongs to another session. */
  async function assertTokenUnchanged(token: string | null): Promise<void> {
    if (token !== (await tokenStore.readToken())) {
      throw new ApiError(
        'session_changed',
        'The session token changed while the request was in flight',
      );
    }
  }

  async function sendAuthorizedRequest<Body>(
    token: string | null,
    config: AxiosRequestConfig,
    schema: z.ZodType<Body>,
  ): Promise<Body> {
    if (token === null)
      throw new ApiError('unauthorized', `${config.method} ${config.url} needs a session token`);
    const headers = { Authorization: `Bearer ${token}` };
    return sendRequest(httpClient, { ...config, headers }, schema);
  }

  async function sendWithToken<Body>(
    config: AxiosRequestConfig,
    schema: z.ZodType<Body>,
  ): Promise<Body> {
    const token = await tokenStore.readToken();
    try {
      return await sendAuthorizedRequest(token, config, schema).finally(() =>
        assertTokenUnchanged(token),
      );
    } catch (error) {
      if (hasErrorCode(error, 'unauthorized')) sessionExpiry.emit();
      throw error;
    }
  }

  return {
    requestCode: (email) =>
      sendRequest(
        httpClient,
        { method: 'POST', url: '/auth/code', data: { email } },
        emptyBodySchema,
      ),
    async verifyCode(email, code) {
      const config = { method: 'POST', url: '/auth/verify', data: { email, code } };
      return (await sendRequest(httpClient, config, verifyResponseSchema)).token;
    },
    async deleteSession() {
      const token = await tokenStore.readToken();
      if (token === null) return;
      await tokenStore.deleteToken();
      await sendAuthorizedRequest(
        token,
        { method: 'DELETE', url: '/auth/session' },
        emptyBodySchema,
      );
    },
    deleteAccount: () => sendWithToken({ method: 'DELETE', url: '/account' }, emptyBodySchema),
    getEntitlement: () => sendWithToken({ method: 'GET', url: '/entitlement' }, entitlementSchema),
    startTrial: () =>
      sendWithToken({ method: 'POST', url: '/entitlement/trial', data: {} }, entitlementSchema),
    submitReceipt: (receipt) =>
      sendWithToken(
        { method: 'POST', url: '/entitlement/receipt', data: { receipt } },
        entitlementSchema,
      ),
    async searchPlaces(text, origin) {
      const query = truncateText(text.trim(), MAX_PLACE_QUERY_LENGTH);
      if (query === '') return { places: [], isConfident: false };
      const params = { q: query, ...(origin && pickCoordinate(origin)) };
      return sendWithToken({ method: 'GET', url: '/places', params }, placesResponseSchema);
    },
    async listNearbyStations(position) {
      const config = { method: 'GET', url: '/stations', params: pickCoordinate(position) };
      return (await sendWithToken(config, stationsResponseSchema)).places;
    },
    getTravel: (data) =>
      sendWithToken({ method: 'POST', url: '/travel', data }, travelResponseSchema),
    async getForecast(position, at) {
      const params = { ...pickCoordinate(position), at: new Date(at).toISOString() };
      try {
        return await sendWithToken({ method: 'GET', url: '/weather', params }, forecastSchema);
      } catch (error) {
        if (hasErrorCode(error, 'no_forecast')) return null;
        throw error;
      }
    },
    generateButlerPlan: (data) =>
      sendWithToken({ method: 'POST', url: '/butler/generate', data }, butlerPlanSchema),
    setButlerTaskDone(taskId, done) {
      const url = `/butler/tasks/${encodeURIComponent(taskId)}`;
      return sendWithToken({ method: 'PATCH', url, data: { done } }, emptyBodySchema);
    },
    subscribeToSessionExpiry: sessionExpiry.subscribe,
  };
}
