import { codeRequestSchema, verifyRequestSchema, verifyResponseSchema } from '@contracts/auth';
import { HttpError } from '@server/http/HttpError';
import { createRateLimitHook } from '@server/http/rateLimit';
import type { ApiServer, RouteContext } from '@server/http/types';
import { buildSignInMail } from '@server/mail/signInMail';
import type { Mailer } from '@server/mail/smtpMailer';
import { findOrCreateAccount } from './accountStore';
import { createSession } from './sessionStore';
import { issueSignInCode, redeemSignInCode, revokeSignInCode } from './signInCodeStore';

/** The sign-in routes send mail and test secrets, so they get a fraction of the general limit. */
const SIGN_IN_RATE_LIMIT_DIVISOR = 60;

interface SignInContext extends RouteContext {
  mailer: Mailer;
  rateLimitPerMinute: number;
}

export function registerSignInRoutes(app: ApiServer, context: SignInContext): void {
  const rateLimit = { max: Math.ceil(context.rateLimitPerMinute / SIGN_IN_RATE_LIMIT_DIVISOR) };

  app.post(
    '/auth/code',
    { onRequest: createRateLimitHook(app, rateLimit), schema: { body: codeRequestSchema } },
    async (request, reply) => {
      await sendSignInCode(context, request.body.email);
      return reply.status(204).send();
    },
  );

  app.post(
    '/auth/verify',
    {
      onRequest: createRateLimitHook(app, rateLimit),
      schema: { body: verifyRequestSchema, response: { 200: verifyResponseSchema } },
    },
    async ({ body }) => {
      const token = exchangeCodeForToken(context, body.email, body.code);
      if (!token) throw new HttpError('invalid_code', 'The code is wrong, used or expired');
      return { token };
    },
  );
}

async function sendSignInCode(
  { database, getNow, mailer }: SignInContext,
  email: string,
): Promise<void> {
  const { id, code } = issueSignInCode(database, email, getNow());
  try {
    await mailer.sendMail(buildSignInMail(email, code));
  } catch (cause) {
    revokeSignInCode(database, id);
    throw new HttpError('mail_unavailable', 'The sign-in mail could not be sent', { cause });
  }
}

/** Returns null for an invalid code, because throwing would roll back the spent attempt. */
function exchangeCodeForToken(
  { database, getNow }: RouteContext,
  email: string,
  code: string,
): string | null {
  const now = getNow();
  return database
    .transaction(() => {
      if (!redeemSignInCode(database, email, code, now)) return null;
      return createSession(database, findOrCreateAccount(database, email, now), now);
    })
    .immediate();
}
