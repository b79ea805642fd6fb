import { createError } from '../core/createError.js';

/** Throws `edit_conflict` when the stored `location` has changed since `expectedUpdatedAt`. */
export function assertLocationVersion(location, expectedUpdatedAt) {
  const updatedAt = location.updated_at.toMillis();
  if (updatedAt !== expectedUpdatedAt) {
    const message = `Location ${location.id} has updated_at ${updatedAt}, expected ${expectedUpdatedAt}`;
    throw createError('failed-precondition', 'edit_conflict', message);
  }
}
