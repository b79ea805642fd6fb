import { z } from 'zod';
import { platformSchema } from './common.js';

// An App Store token is a JWS of about 6 KB, which includes its certificate chain.
const MAX_PURCHASE_TOKEN_LENGTH = 20_000;

// A Play token becomes a URL path segment, so it has no "/" and is never "." or "..".
export const purchaseTokenSchema = z
  .string()
  .max(MAX_PURCHASE_TOKEN_LENGTH)
  .regex(/^[\w-][\w.-]*$/);

export const checkoutSchema = z.object({ platform: platformSchema });
export const purchaseSchema = checkoutSchema.extend({ purchase_token: purchaseTokenSchema });
