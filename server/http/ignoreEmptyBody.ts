import type { FastifyRequest } from 'fastify';

/** Clients such as axios send a Content-Type without a body, which Fastify would reject. */
export async function ignoreEmptyBody({ headers }: FastifyRequest): Promise<void> {
  const hasBody = Number(headers['content-length']) > 0 || 'transfer-encoding' in headers;
  if (!hasBody) delete headers['content-type'];
}
