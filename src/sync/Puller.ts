import { splitIntoBatches } from '@/api/batches';
import { fetchIfModified, unwrapResponse, type ApiClient, type TaggedBody } from '@/api/client';
import { hasErrorCode } from '@/api/errors';
import type { Place, Recommendation } from '@/api/types';

import type { ServerCache } from './ServerCache';

type PlaceVersion = Pick<Place, 'id' | 'version'>;

export interface RecordIds {
  placeIds: string[];
  recommendationIds: string[];
}

/** Copies the server's records into the cache. Every method rejects with an `ApiError`. */
export class Puller {
  /** By the cached collection that each describes, so any change to the cache invalidates one. */
  private readonly etags = new WeakMap<object, string | null>();

  constructor(
    private readonly api: ApiClient,
    private readonly cache: ServerCache,
  ) {}

  async pullAll(): Promise<void> {
    const [friendships, categories, recommendations, versions] = await Promise.all([
      unwrapResponse(this.api.GET('/friendships')),
      unwrapResponse(this.api.GET('/categories')),
      this.fetchRecommendations(),
      this.fetchVersions(),
    ]);
    this.cache.updateValue('friendships', friendships);
    this.cache.updateValue('categories', categories);
    if (versions) await this.pullChangedPlaces(versions);
    if (recommendations) await this.storeRecommendations(recommendations);
    this.cache.updateValue('hasCompletedPull', true);
  }

  async pullRecords({ placeIds, recommendationIds }: RecordIds): Promise<void> {
    const hasGainedPlace = placeIds.some((id) => !this.cache.state.placesById.has(id));
    await this.pullPlaces(placeIds);
    for (const id of recommendationIds) await this.pullRecommendation(id);
    await this.pullRecommendationsIfOutdated(hasGainedPlace);
  }

  private async pullChangedPlaces({
    body: versions,
    etag,
  }: TaggedBody<PlaceVersion[]>): Promise<void> {
    const isCached = ({ id, version }: PlaceVersion): boolean =>
      this.cache.state.placesById.get(id)?.version === version;
    const readableIds = new Set(versions.map(({ id }) => id));
    const removedIds = [...this.cache.state.placesById.keys()].filter((id) => !readableIds.has(id));
    this.cache.updatePlaces([], removedIds);
    await this.pullPlaces(versions.filter((item) => !isCached(item)).map(({ id }) => id));
    // A place can change between the two requests, and then `etag` does not describe the cache.
    this.etags.set(this.cache.state.placesById, versions.every(isCached) ? etag : null);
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
      await this.pullMissingPlaces([recommendation]);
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
    const fetched = await this.fetchRecommendations();
    if (fetched) await this.storeRecommendations(fetched);
  }

  /** A recommendation can be newer than the cached places, and would show as no longer shared. */
  private async pullMissingPlaces(recommendations: readonly Recommendation[]): Promise<void> {
    const placeIds = new Set(recommendations.flatMap(({ placeId }) => placeId ?? []));
    await this.pullPlaces([...placeIds].filter((id) => !this.cache.state.placesById.has(id)));
  }

  private async pullMissingCategories(places: readonly Place[]): Promise<void> {
    const knownIds = new Set(this.cache.state.categories.map(({ id }) => id));
    if (places.every(({ categoryId }) => knownIds.has(categoryId))) return;
    this.cache.updateValue('categories', await unwrapResponse(this.api.GET('/categories')));
  }

  private fetchVersions(): Promise<TaggedBody<PlaceVersion[]> | null> {
    const etag = this.etags.get(this.cache.state.placesById) ?? null;
    return fetchIfModified(etag, (headers) => this.api.GET('/places/versions', { headers }));
  }

  private fetchRecommendations(): Promise<TaggedBody<Recommendation[]> | null> {
    const etag = this.etags.get(this.cache.state.recommendations) ?? null;
    return fetchIfModified(etag, (headers) => this.api.GET('/recommendations', { headers }));
  }

  private async storeRecommendations({ body, etag }: TaggedBody<Recommendation[]>): Promise<void> {
    await this.pullMissingPlaces(body);
    this.cache.updateValue('recommendations', body);
    this.etags.set(this.cache.state.recommendations, etag);
  }
}
