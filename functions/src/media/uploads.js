import { parseMediaPath } from '@setward/domain/media';
import { createUploadUrlSchema, removeUploadSchema } from '@setward/domain/schemas/media';
import { HOUR_MS } from '@setward/domain/time';
import { createError } from '../core/createError.js';
import { defineCallable } from '../core/defineCallable.js';
import { consumeRateLimit } from '../core/rateLimit.js';

export const UPLOAD_LIMIT = { name: 'uploads', maxCount: 60, windowMs: HOUR_MS };
const CATALOG_UPLOAD_LIMIT = { name: 'catalog-uploads', maxCount: 600, windowMs: HOUR_MS };
const REMOVAL_LIMIT = { name: 'upload-removals', maxCount: 600, windowMs: HOUR_MS };

async function assertWriteAccess({ db, uid }, upload) {
  const hasAccess =
    upload?.directory === 'catalog'
      ? (await db.doc(`users/${uid}`).get()).get('role') === 'curator'
      : upload?.uid === uid;
  if (!hasAccess) {
    throw createError('permission-denied', 'not_allowed', `User ${uid} cannot write that path`);
  }
}

export const createUploadUrl = defineCallable({
  access: 'member',
  schema: createUploadUrlSchema,
  async handle(context, { path, byte_count: byteCount }) {
    const upload = parseMediaPath(path);
    await assertWriteAccess(context, upload);
    const { uploadUrl, url } = await context.mediaStore.signUpload(path, byteCount);
    const limit = upload.directory === 'catalog' ? CATALOG_UPLOAD_LIMIT : UPLOAD_LIMIT;
    await consumeRateLimit(context, limit, context.uid);
    return { upload_url: uploadUrl, url };
  },
});

export const removeUpload = defineCallable({
  access: 'member',
  schema: removeUploadSchema,
  async handle(context, { url }) {
    await assertWriteAccess(context, context.mediaStore.parseUrl(url));
    await consumeRateLimit(context, REMOVAL_LIMIT, context.uid);
    await context.mediaStore.removeUrl(url);
  },
});
