import { z } from 'zod';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MIN = 10;

/** NFKC converts the full-width characters of a Japanese keyboard to ASCII. */
export const emailSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email());

export const signInCodeSchema = z
  .string()
  .normalize('NFKC')
  .overwrite((text) => text.replace(/[\s-]/g, ''))
  .regex(/^\d+$/)
  .length(SIGN_IN_CODE_LENGTH);

export const codeRequestSchema = z.object({ email: emailSchema });
export const verifyRequestSchema = z.object({ email: emailSchema, code: signInCodeSchema });
export const verifyResponseSchema = z.object({ token: z.string().min(1) });
