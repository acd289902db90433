import type { Category, Friend, Friendship, Place, Recommendation } from '@/api/types';
import { appendToGroup, haveSameItems } from '@/domain/collections';

import { applyOperation } from './applyOperation';
import { listDrafts, type Draft } from './drafts';
import { getAffectedPlaceIds, type Operation, type OutboxEntry } from './operations';
import type { ServerState } from './ServerCache';

/** What the screens show: the server's state with the outbox applied. */
export interface Projection {
  places: readonly Place[];
  placesById: ReadonlyMap<string, Place>;
  pendingPlaceIds: ReadonlySet<string>;
  friendships: readonly Friendship[];
  friends: readonly Friend[];
  friendsById: ReadonlyMap<string, Friend>;
  categories: readonly Category[];
  categoriesById: ReadonlyMap<string, Category>;
  recommendations: readonly Recommendation[];
  drafts: readonly Draft[];
  outboxEntries: readonly OutboxEntry[];
  hasCompletedPull: boolean;
}

/** Caches the last result of `computeResult`, which is reused while the arguments are identical. */
function memoizeLast<Args extends unknown[], Result>(
  computeResult: (...args: Args) => Result,
): (...args: Args) => Result {
  let last: { args: Args; result: Result } | undefined;
  return (...args) => {
    if (!last || !haveSameItems(last.args, args)) last = { args, result: computeResult(...args) };
    return last.result;
  };
}

function indexById<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

function groupByPlaceId(operations: readonly Operation[]): Map<string, Operation[]> {
  const operationsByPlaceId = new Map<string, Operation[]>();
  for (const operation of operations) {
    for (const placeId of getAffectedPlaceIds(operation)) {
      appendToGroup(operationsByPlaceId, placeId, operation);
    }
  }
  return operationsByPlaceId;
}

type PlaceProjector = (place: Place | undefined, ...operations: Operation[]) => Place | undefined;

function createPlacesProjector(viewerId: string) {
  const projectPlace: PlaceProjector = (cachedPlace, ...operations) =>
    operations.reduce((place, next) => applyOperation(place, next, viewerId), cachedPlace);
  // One memo for each place with operations, so a change to one preserves the others' identity.
  let projectors = new Map<string, PlaceProjector>();

  return memoizeLast((cachedPlaces: ReadonlyMap<string, Place>, ...operations: Operation[]) => {
    const previousProjectors = projectors;
    projectors = new Map();
    const placesById = new Map(cachedPlaces);
    for (const [placeId, placeOperations] of groupByPlaceId(operations)) {
      const projector = previousProjectors.get(placeId) ?? memoizeLast(projectPlace);
      projectors.set(placeId, projector);
      const place = projector(cachedPlaces.get(placeId), ...placeOperations);
      if (place) placesById.set(placeId, place);
      else placesById.delete(placeId);
    }
    return { placesById, places: [...placesById.values()] };
  });
}

function projectFriends(friendships: readonly Friendship[]) {
  const friends = friendships
    .filter(({ status }) => status === 'accepted')
    .map(({ user }) => user)
    .sort((left, right) => left.displayName.localeCompare(right.displayName));
  return { friendships, friends, friendsById: indexById(friends) };
}

function projectCategories(
  viewerId: string,
  cached: readonly Category[],
  ...operations: Operation[]
) {
  const categoriesById = indexById(cached);
  for (const operation of operations) {
    if (operation.type !== 'createCategory') continue;
    const { categoryId: id, name, icon } = operation;
    categoriesById.set(id, { id, name, icon, ownerId: viewerId });
  }
  return { categoriesById, categories: [...categoriesById.values()] };
}

function projectRecommendations(cached: readonly Recommendation[], ...operations: Operation[]) {
  const readMarks = new Map<string, boolean>();
  for (const operation of operations) {
    if (operation.type !== 'markRecommendations') continue;
    for (const id of operation.recommendationIds) readMarks.set(id, operation.read);
  }
  return cached.map((recommendation) => {
    const read = readMarks.get(recommendation.id) ?? recommendation.read;
    return read === recommendation.read ? recommendation : { ...recommendation, read };
  });
}

const NO_DRAFTS: readonly Draft[] = [];

/** Returns a projection function whose results share every part that has not changed. */
export function createProjector(
  viewerId: string,
): (server: ServerState, entries: readonly OutboxEntry[]) => Projection {
  const getPlaces = createPlacesProjector(viewerId);
  const getFriends = memoizeLast(projectFriends);
  const getCategories = memoizeLast(projectCategories);
  const getRecommendations = memoizeLast(projectRecommendations);

  return memoizeLast((server, entries) => {
    const applied = entries.filter(({ status }) => status !== 'draft');
    const selectOperations = (predicate: (operation: Operation) => boolean): Operation[] =>
      applied.map(({ operation }) => operation).filter(predicate);
    const placeOperations = selectOperations((item) => getAffectedPlaceIds(item).length > 0);
    const categoryOperations = selectOperations(({ type }) => type === 'createCategory');
    const readOperations = selectOperations(({ type }) => type === 'markRecommendations');
    const places = getPlaces(server.placesById, ...placeOperations);
    const pendingPlaceIds = entries.flatMap(({ status, operation }) =>
      status === 'pending' ? getAffectedPlaceIds(operation) : [],
    );

    return {
      ...places,
      ...getFriends(server.friendships),
      ...getCategories(viewerId, server.categories, ...categoryOperations),
      recommendations: getRecommendations(server.recommendations, ...readOperations),
      pendingPlaceIds: new Set(pendingPlaceIds),
      drafts: applied.length < entries.length ? listDrafts(entries, places.placesById) : NO_DRAFTS,
      outboxEntries: entries,
      hasCompletedPull: server.hasCompletedPull,
    };
  });
}
