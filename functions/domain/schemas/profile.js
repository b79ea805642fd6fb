import { z } from 'zod';
import { createTextSchema } from './common.js';

const MIN_DISPLAY_NAME_LENGTH = 2;
export const MAX_DISPLAY_NAME_LENGTH = 40;
export const MAX_BIO_LENGTH = 300;

// Zero-width spaces, bidirectional controls and fillers. Emoji and Persian need the two joiners.
const INVISIBLE_CHARACTER_PATTERN = /[\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\u2800\u3164]/g;

function normalizeDisplayName(name) {
  return name.replace(INVISIBLE_CHARACTER_PATTERN, '').replace(/\s+/g, ' ').trim().normalize();
}

export const displayNameSchema = z
  .string()
  .overwrite(normalizeDisplayName)
  .min(MIN_DISPLAY_NAME_LENGTH)
  .max(MAX_DISPLAY_NAME_LENGTH);

export const profileSchema = z.object({
  display_name: displayNameSchema,
  bio: createTextSchema(0, MAX_BIO_LENGTH),
});
