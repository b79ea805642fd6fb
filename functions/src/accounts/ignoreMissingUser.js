/** A rejection handler that converts `auth/user-not-found` to null. */
export function ignoreMissingUser(error) {
  if (error.code !== 'auth/user-not-found') {
    throw error;
  }
  return null;
}
