import { z } from 'zod';

import type { DeliveryResult } from './sender';

/** FCM's documented minimum delay after a 429 status. */
const QUOTA_DELAY_SECONDS = 60;

const errorBodySchema = z.object({
  error: z.object({
    message: z.string(),
    details: z
      .array(
        z.object({
          errorCode: z.string().optional(),
          fieldViolations: z.array(z.object({ field: z.string().optional() })).default([]),
        }),
      )
      .default([]),
  }),
});

type FcmError = z.infer<typeof errorBodySchema>['error'];

/** INVALID_ARGUMENT also reports an invalid message, in which case a violation names a field other than the token. */
function isInvalidTokenError({ details }: FcmError): boolean {
  const errorCode = details.find((detail) => detail.errorCode)?.errorCode;
  const violations = details.flatMap((detail) => detail.fieldViolations);
  return (
    errorCode === 'UNREGISTERED' ||
    (errorCode === 'INVALID_ARGUMENT' && violations.every(({ field }) => field === 'message.token'))
  );
}

/** `header` is a number of seconds or an HTTP date. Returns 0 when it is absent or malformed. */
function parseRetryAfter(header: string | null): number {
  if (!header) return 0;
  const seconds = /^\d+$/.test(header) ? Number(header) : Math.ceil((Date.parse(header) - Date.now()) / 1000);
  return seconds > 0 ? seconds : 0;
}

export async function classifyFcmResponse(response: Response): Promise<DeliveryResult> {
  // A proxy's error page is not JSON.
  const body: unknown = await response.json().catch(() => null);
  if (response.ok) return { status: 'sent' };

  const error = errorBodySchema.safeParse(body).data?.error;
  const reason = `HTTP ${response.status}: ${error?.message ?? response.statusText}`;
  if (error && isInvalidTokenError(error)) return { status: 'invalidToken', reason };
  if (response.status !== 429 && response.status < 500) return { status: 'rejected', reason };

  const defaultDelaySeconds = response.status === 429 ? QUOTA_DELAY_SECONDS : 0;
  const minDelaySeconds = parseRetryAfter(response.headers.get('retry-after')) || defaultDelaySeconds;
  return { status: 'retry', reason, minDelaySeconds };
}
