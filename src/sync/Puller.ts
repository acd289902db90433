import { unwrapResponse, type ApiClient } from '@/api/client';
import { hasErrorCode } from '@/api/errors';
import type { Place } from '@/api/types';

import type { ServerCache } from './ServerCache';

/** The server's limit on the ids in one request. */
const MAX_BATCH_SIZE = 500;

export function splitIntoBatches(ids: readonly string[]): string[][] {
  return Array.from({ length: Math.ceil(ids.length / MAX_BATCH_SIZE) }, (_, index) =>
    ids.slice(index * MAX_BATCH_SIZE, (index + 1) * MAX_BATCH_SIZE),
  );
}

export interface RecordIds {
  placeIds: string[];
  recommendationIds: string[];
}

/** Copies the server's records into the cache. Every method rejects with an `ApiError`. */
export class Puller {
  /** The ETag of `/places/versions`, which is valid only for the cached places that it matched. */
  private lastPull: { etag: string | null; placesById: ReadonlyMap<string, Place> } | null = null;

  constructor(
    private readonly api: ApiClient,
    private readonly cache: ServerCache,
  ) {}

  async pullAll(): Promise<void> {
    const [friendships, categories, recommendations, versions] = await Promise.all([
      unwrapResponse(this.api.GET('/friendships')),
      unwrapResponse(this.api.GET('/categories')),
      unwrapResponse(this.api.GET('/recommendations')),
      this.fetchVersions(),
    ]);
    this.cache.updateValue('friendships', friendships);
    this.cache.updateValue('categories', categories);

    if (versions) {
      const { placesById } = this.cache.state;
      const readableIds = new Set(versions.items.map(({ id }) => id));
      const removedIds = [...placesById.keys()].filter((id) => !readableIds.has(id));
      const changedIds = versions.items
        .filter(({ id, version }) => placesById.get(id)?.version !== version)
        .map(({ id }) => id);
      this.cache.updatePlaces([], removedIds);
      await this.pullPlaces(changedIds);

      // A place can change between the two requests, and then the ETag does not describe the cache.
      const pulledPlaces = this.cache.state.placesById;
      const isMatch = versions.items.every(
        ({ id, version }) => pulledPlaces.get(id)?.version === version,
      );
      this.lastPull = isMatch ? { etag: versions.etag, placesById: pulledPlaces } : null;
    }
    // After the places, so that a new recommendation never points to a place not yet cached.
    this.cache.updateValue('recommendations', recommendations);
    this.cache.updateValue('hasCompletedPull', true);
  }

  async pullRecords({ placeIds, recommendationIds }: RecordIds): Promise<void> {
    const hasGainedPlace = placeIds.some((id) => !this.cache.state.placesById.has(id));
    await this.pullPlaces(placeIds);
    for (const id of recommendationIds) await this.pullRecommendation(id);
    await this.pullRecommendationsIfOutdated(hasGainedPlace);
  }

  /** Fetches `placeIds`, and removes those that are no longer readable. */
  private async pullPlaces(placeIds: readonly string[]): Promise<void> {
    for (const ids of splitIntoBatches(placeIds)) {
      const places = await unwrapResponse(this.api.POST('/places/batch-get', { body: { ids } }));
      await this.pullMissingCategories(places);
      const readableIds = new Set(places.map(({ id }) => id));
      const removedIds = ids.filter((id) => !readableIds.has(id));
      this.cache.updatePlaces(places, removedIds);
    }
  }

  private async pullRecommendation(recommendationId: string): Promise<void> {
    const params = { path: { recommendation_id: recommendationId } };
    try {
      const recommendation = await unwrapResponse(
        this.api.GET('/recommendations/{recommendation_id}', { params }),
      );
      const { placeId } = recommendation;
      if (placeId && !this.cache.state.placesById.has(placeId)) await this.pullPlaces([placeId]);
      const others = this.cache.state.recommendations.filter(({ id }) => id !== recommendationId);
      const newestFirst = [recommendation, ...others].sort(
        (left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt),
      );
      this.cache.updateValue('recommendations', newestFirst);
    } catch (error) {
      if (!hasErrorCode(error, 'recommendation_not_found')) throw error;
    }
  }

  /** A recommendation names its place only while it is readable, so access changes affect them. */
  private async pullRecommendationsIfOutdated(hasGainedPlace: boolean): Promise<void> {
    const { recommendations, placesById } = this.cache.state;
    const isOutdated = recommendations.some(({ placeId }) =>
      placeId === null ? hasGainedPlace : !placesById.has(placeId),
    );
    if (!isOutdated) return;
    const fetched = await unwrapResponse(this.api.GET('/recommendations'));
    this.cache.updateValue('recommendations', fetched);
  }

  private async pullMissingCategories(places: readonly Place[]): Promise<void> {
    const knownIds = new Set(this.cache.state.categories.map(({ id }) => id));
    if (places.every(({ categoryId }) => knownIds.has(categoryId))) return;
    this.cache.updateValue('categories', await unwrapResponse(this.api.GET('/categories')));
  }

  /** Resolves with null when the cached places are current. */
  private async fetchVersions() {
    const etag = this.lastPull?.placesById === this.cache.state.placesById && this.lastPull.etag;
    const request = this.api.GET('/places/versions', {
      headers: etag ? { 'If-None-Match': etag } : {},
    });
    const response = await request.then(
      (result) => result.response,
      () => null,
    );
    if (response?.status === 304) return null;
    return { items: await unwrapResponse(request), etag: response?.headers.get('ETag') ?? null };
  }
}
