import { z } from 'zod';
import { MAX_PHOTO_BYTES, parseMediaPath } from '../media.js';

export const createUploadUrlSchema = z.object({
  path: z
    .string()
    .refine(parseMediaPath, 'Expected users/{uid}/{avatars|posts}/{id}.jpg or catalog/{id}.jpg'),
  byte_count: z.int().min(1).max(MAX_PHOTO_BYTES),
});

export const removeUploadSchema = z.object({ url: z.string().max(1000) });
