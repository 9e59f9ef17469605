import axios, { type AxiosInstance, type AxiosRequestConfig } from 'axios';
import { z } from 'zod';
import { errorResponseSchema } from '@contracts/errors';
import { ApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 8000;

/** Without a `baseUrl`, every request fails as unreachable. */
export function createHttpClient(baseUrl: string | null): AxiosInstance {
  return axios.create({
    baseURL: baseUrl ?? undefined,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
  });
}

/** Returns the validated response body, or rejects with an `ApiError`. */
export async function sendRequest<Body>(
  httpClient: AxiosInstance,
  config: AxiosRequestConfig,
  responseSchema: z.ZodType<Body>,
): Promise<Body> {
  const requestName = `${config.method} ${config.url}`;
  // Only the message is kept: an axios error holds the bearer token, which must not reach a log.
  const { status, data } = await httpClient.request<unknown>(config).catch((error: Error) => {
    throw new ApiError('unreachable', `${requestName} failed: ${error.message}`);
  });
  if (status >= 400) {
    const code = errorResponseSchema.safeParse(data).data?.code ?? 'invalid_response';
    throw new ApiError(code, `${requestName} returned status ${status} with code ${code}`);
  }
  const result = responseSchema.safeParse(data);
  if (!result.success) {
    throw new ApiError(
      'invalid_response',
      `${requestName} returned an invalid body: ${z.prettifyError(result.error)}`,
    );
  }
  return result.data;
}
