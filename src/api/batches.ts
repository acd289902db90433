/** The server's limit on the ids in one request. */
const MAX_BATCH_SIZE = 500;

export function splitIntoBatches(ids: readonly string[]): string[][] {
  return Array.from({ length: Math.ceil(ids.length / MAX_BATCH_SIZE) }, (_, index) =>
    ids.slice(index * MAX_BATCH_SIZE, (index + 1) * MAX_BATCH_SIZE),
  );
}
