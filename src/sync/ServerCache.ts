import type { Category, Friendship, Place, Recommendation } from '@/api/types';
import { BUILT_IN_CATEGORIES } from '@/domain/categories';
import { parseJson } from '@/domain/json';
import type { KeyValuePair, KeyValueStorage } from '@/services/syncServices.types';

import { getUserPrefix, NamespacedStorage } from './NamespacedStorage';

/** The parts of the cache that are each persisted as one value. */
interface CachedValues {
  friendships: readonly Friendship[];
  categories: readonly Category[];
  recommendations: readonly Recommendation[];
  hasCompletedPull: boolean;
}

export interface ServerState extends CachedValues {
  placesById: ReadonlyMap<string, Place>;
}

export const EMPTY_SERVER_STATE: ServerState = {
  placesById: new Map(),
  friendships: [],
  categories: BUILT_IN_CATEGORIES,
  recommendations: [],
  hasCompletedPull: false,
};

const BUCKET_PREFIX = 'places:';

/** The last two hex digits of a UUID spread the places evenly over 256 buckets. */
function getBucketName(placeId: string): string {
  return BUCKET_PREFIX + placeId.slice(-2);
}

/** The server's records as last fetched: in memory at once, and in storage after `flushChanges`. */
export class ServerCache {
  state = EMPTY_SERVER_STATE;

  private readonly storage: NamespacedStorage;
  private readonly dirtyBuckets = new Set<string>();
  private readonly dirtyValues = new Set<keyof CachedValues>();

  constructor(
    keyValueStorage: KeyValueStorage,
    userId: string,
    private readonly onChange: () => void = () => {},
  ) {
    this.storage = new NamespacedStorage(keyValueStorage, `${getUserPrefix(userId)}cache.v1:`);
  }

  /** Skips corrupt values, which the next pull fetches again. */
  async loadState(): Promise<void> {
    const placesById = new Map<string, Place>();
    const values: Record<string, unknown> = {};
    for (const [name, json] of await this.storage.readAllValues()) {
      const value = parseJson(json);
      if (value === undefined) continue;
      if (name.startsWith(BUCKET_PREFIX)) {
        for (const place of value as Place[]) placesById.set(place.id, place);
      } else {
        values[name] = value;
      }
    }
    this.setState({ ...values, placesById });
  }

  /** A place whose version is already cached keeps its object identity. */
  updatePlaces(fetchedPlaces: readonly Place[], removedIds: readonly string[] = []): void {
    const cached = this.state.placesById;
    const changedPlaces = fetchedPlaces.filter(
      ({ id, version }) => cached.get(id)?.version !== version,
    );
    const cachedRemovedIds = removedIds.filter((id) => cached.has(id));
    if (changedPlaces.length === 0 && cachedRemovedIds.length === 0) return;

    const placesById = new Map(cached);
    for (const place of changedPlaces) {
      placesById.set(place.id, place);
      this.dirtyBuckets.add(getBucketName(place.id));
    }
    for (const id of cachedRemovedIds) {
      placesById.delete(id);
      this.dirtyBuckets.add(getBucketName(id));
    }
    this.setState({ placesById });
  }

  /** An equal `value` changes nothing, so an idle poll causes no render and no write. */
  updateValue<Name extends keyof CachedValues>(name: Name, value: CachedValues[Name]): void {
    if (JSON.stringify(value) === JSON.stringify(this.state[name])) return;
    this.dirtyValues.add(name);
    this.setState({ [name]: value });
  }

  /** Writes the changed buckets and values. After a failure they stay due for the next call. */
  async flushChanges(): Promise<void> {
    const bucketNames = [...this.dirtyBuckets];
    const valueNames = [...this.dirtyValues];
    this.dirtyBuckets.clear();
    this.dirtyValues.clear();
    try {
      await this.storage.writeValues([
        ...this.serializeBuckets(bucketNames),
        ...valueNames.map((name): KeyValuePair => [name, JSON.stringify(this.state[name])]),
      ]);
    } catch (error) {
      for (const name of bucketNames) this.dirtyBuckets.add(name);
      for (const name of valueNames) this.dirtyValues.add(name);
      throw error;
    }
  }

  closeStorage(): void {
    this.storage.closeStorage();
  }

  private serializeBuckets(bucketNames: string[]): KeyValuePair[] {
    if (bucketNames.length === 0) return [];
    const buckets = new Map<string, Place[]>(bucketNames.map((name) => [name, []]));
    for (const place of this.state.placesById.values()) {
      buckets.get(getBucketName(place.id))?.push(place);
    }
    return [...buckets].map(([name, places]) => [name, JSON.stringify(places)]);
  }

  private setState(changes: Partial<ServerState>): void {
    this.state = { ...this.state, ...changes };
    this.onChange();
  }
}
