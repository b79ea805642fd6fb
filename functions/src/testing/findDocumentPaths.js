/** Returns the paths of the documents whose id or fields contain `text`. */
export async function findDocumentPaths(db, text, excludedCollections = []) {
  const collections = await db.listCollections();
  const snapshots = await Promise.all(
    collections.filter(({ id }) => !excludedCollections.includes(id)).map((query) => query.get()),
  );
  return snapshots
    .flatMap(({ docs }) => docs)
    .filter((document) => JSON.stringify([document.id, document.data()]).includes(text))
    .map(({ ref }) => ref.path);
}
