import { verifyResponseSchema } from '@contracts/auth';
import type { SmtpSink } from './smtpSink';

interface RequestOptions {
  /** Sent as JSON. */
  body?: unknown;
  token?: string;
  headers?: Record<string, string>;
}

interface ApiResponse {
  status: number;
  headers: Headers;
  /** Parsed JSON, or null for an empty body. */
  body: unknown;
}

export interface ApiClient {
  sendRequest(method: string, path: string, options?: RequestOptions): Promise<ApiResponse>;
  /** Requests a sign-in code for `email` and returns it from the mail. */
  requestCode(email: string): Promise<string>;
  /** Returns the bearer token of a new session. */
  signIn(email: string): Promise<string>;
}

/** An HTTP client for tests and benchmarks. The server at `baseUrl` must mail to `smtpSink`. */
export function createApiClient(baseUrl: string, smtpSink: Pick<SmtpSink, 'mails'>): ApiClient {
  const sendRequest: ApiClient['sendRequest'] = async (method, path, options = {}) => {
    const headers = { ...options.headers };
    if (options.body !== undefined) headers['content-type'] ??= 'application/json';
    if (options.token) headers.authorization = `Bearer ${options.token}`;
    const body = JSON.stringify(options.body);
    const response = await fetch(baseUrl + path, { method, headers, body });
    const text = await response.text();
    return {
      status: response.status,
      headers: response.headers,
      body: text ? JSON.parse(text) : null,
    };
  };

  async function requestCode(email: string): Promise<string> {
    const { status } = await sendRequest('POST', '/auth/code', { body: { email } });
    const mail = smtpSink.mails.findLast(({ to }) => to === email);
    if (status !== 204 || !mail) {
      throw new Error(`POST /auth/code returned ${status} and sent no mail to ${email}`);
    }
    return mail.code;
  }

  async function signIn(email: string): Promise<string> {
    const code = await requestCode(email);
    const { body } = await sendRequest('POST', '/auth/verify', { body: { email, code } });
    return verifyResponseSchema.parse(body).token;
  }

  return { sendRequest, requestCode, signIn };
}
