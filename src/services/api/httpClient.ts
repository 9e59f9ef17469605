import axios, { type AxiosInstance, type AxiosRequestConfig } from 'axios';
import { z } from 'zod';
import { errorResponseSchema, STATUS_BY_ERROR_CODE } from '@contracts/errors';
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

/** A proxy in front of the server can answer with a body of its own. */
function readErrorCode(status: number, body: unknown): string {
  const fallbackCode =
    status === STATUS_BY_ERROR_CODE.unauthorized ? 'unauthorized' : 'invalid_response';
  return errorResponseSchema.safeParse(body).data?.code ?? fallbackCode;
}

/** Returns the validated response body, or rejects with an `ApiError`. */
export async function sendRequest<Body>(
  httpClient: AxiosInstance,
  config: AxiosRequestConfig,
  responseSchema: z.ZodType<Body>,
): Promise<Body> {
  const requestName = `${config.method} ${config.url}`;
  // On iOS, each received byte restarts `timeout`, so the signal limits the whole exchange.
  // `timeout` is still needed on a locked Android phone, where the signal's JS timer stops.
  const signal = AbortSignal.timeout(httpClient.defaults.timeout ?? REQUEST_TIMEOUT_MS);
  const { status, data } = await httpClient
    .request<unknown>({ ...config, signal })
    .catch((error: Error) => {
      // Only the message is kept: an axios error holds the bearer token, which must not reach a log.
      const reason = signal.aborted ? 'timeout exceeded' : error.message;
      throw new ApiError('unreachable', `${requestName} failed: ${reason}`);
    });
  if (status >= 300) {
    const code = readErrorCode(status, data);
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
