import { z } from 'zod';
import { LOCALES, PLATFORMS } from '../enums.js';

// An id never contains "_", which separates the two halves of a relation id.
export const idSchema = z.string().regex(/^[A-Za-z0-9-]{1,64}$/);
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const localeSchema = z.enum(LOCALES);
export const platformSchema = z.enum(PLATFORMS);

/** Lengths are in UTF-16 units after trimming, as in firestore.rules. */
export function createTextSchema(minLength, maxLength) {
  return z.string().trim().min(minLength).max(maxLength);
}
