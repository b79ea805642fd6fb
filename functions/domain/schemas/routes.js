import { z } from 'zod';
import { createTextSchema, idSchema } from './common.js';

export const MIN_ROUTE_STOPS = 2;
export const MAX_ROUTE_STOPS = 10;
export const MAX_ROUTE_NAME_LENGTH = 60;

const stopCountError = {
  error: ({ input }) =>
    `stop_ids must contain ${MIN_ROUTE_STOPS}-${MAX_ROUTE_STOPS} ids, received ${input.length}`,
};

export const routeNameSchema = createTextSchema(1, MAX_ROUTE_NAME_LENGTH);

export const saveRouteSchema = z.object({
  route_id: idSchema,
  name: routeNameSchema,
  stop_ids: z
    .array(idSchema)
    .min(MIN_ROUTE_STOPS, stopCountError)
    .max(MAX_ROUTE_STOPS, stopCountError)
    .refine((ids) => new Set(ids).size === ids.length, 'stop_ids must not repeat an id'),
  idempotency_key: createTextSchema(1, 64).optional(),
});
