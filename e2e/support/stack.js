import { getRelationId } from '@setward/domain/records';
import { connectToStack } from '../../dev/stack/connectToStack.js';

/** Resolves to the document's fields, or to undefined when it is missing. */
export async function readDocument(path) {
  return (await connectToStack().db.doc(path).get()).data();
}

export async function readField(path, field) {
  return (await readDocument(path))?.[field];
}

export async function findDocuments(collection, field, value) {
  const { docs } = await connectToStack().db.collection(collection).where(field, '==', value).get();
  return docs.map((snapshot) => snapshot.data());
}

export async function hasFavorite(uid, locationId) {
  return (await readDocument(`favorites/${getRelationId(uid, locationId)}`)) !== undefined;
}

/** Sends `body`, if any, as JSON. */
export function requestDevServer(method, path, body) {
  return fetch(connectToStack().addresses.devServerUrl + path, {
    method,
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
}
