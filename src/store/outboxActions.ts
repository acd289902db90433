import { splitIntoBatches } from '@/api/batches';
import type { Category } from '@/api/types';
import type { SyncServices } from '@/services/syncServices.types';
import { discardDraft, resendDraft } from '@/sync/drafts';
import type { Operation, PlaceFields } from '@/sync/operations';
import type { SyncEngine } from '@/sync/SyncEngine';

type Ids = readonly string[];

export type NewPlaceFields = Pick<PlaceFields, 'name' | 'categoryId' | 'lat' | 'lng'> &
  Partial<PlaceFields>;

export interface NewPlaceOptions {
  likeInNote?: string | null;
  friendIds?: Ids;
  photoUris?: readonly string[];
}

/**
 * The writes that work offline. Each resolves once it is persisted, and never rejects: `false` or
 * `null` means that nothing was saved, and that the user has been told why.
 */
export interface OutboxActions {
  /** Resolves with the id of the new place. */
  createPlace(fields: NewPlaceFields, options?: NewPlaceOptions): Promise<string | null>;
  /** `changes` holds only what the user changed, so other devices' edits to the rest survive. */
  editPlace(placeId: string, changes: Partial<PlaceFields>): Promise<boolean>;
  deletePlace(placeId: string): Promise<boolean>;
  /** Resolves with the id of the new category. */
  createCategory(category: Pick<Category, 'name' | 'icon'>): Promise<string | null>;
  /** `uris` are resized JPEGs. Resolves with their photo ids. */
  addPhotos(placeId: string, uris: readonly string[]): Promise<string[] | null>;
  removePhoto(placeId: string, photoId: string): Promise<boolean>;
  setCoverPhoto(placeId: string, photoId: string): Promise<boolean>;
  retryPhoto(photoId: string): Promise<boolean>;
  sharePlace(placeId: string, friendIds: Ids): Promise<boolean>;
  unsharePlace(placeId: string, friendIds: Ids): Promise<boolean>;
  /** Also ends the shares that this device has not seen. */
  makePlacePrivate(placeId: string): Promise<boolean>;
  sharePlaces(friendId: string, placeIds: Ids): Promise<boolean>;
  /** An omitted `note` keeps the existing one, and null removes it. */
  likeIn(placeIds: Ids, note?: string | null): Promise<boolean>;
  removeLikeIn(placeIds: Ids): Promise<boolean>;
  recommendPlace(placeId: string, friendIds: Ids, message?: string | null): Promise<boolean>;
  markRecommendationsRead(recommendationIds: Ids, read?: boolean): Promise<boolean>;
  resendDraft(draftId: string): Promise<boolean>;
  discardDraft(draftId: string): Promise<boolean>;
}

const OPTIONAL_PLACE_FIELDS = {
  address: null,
  city: null,
  countryCode: null,
  phone: null,
  website: null,
  notes: null,
  tags: [],
  providerRef: null,
} satisfies Partial<PlaceFields>;

function omitUndefined<Fields extends object>(fields: Fields): Fields {
  return Object.fromEntries(
    Object.entries(fields).filter(([, value]) => value !== undefined),
  ) as Fields;
}

export function createOutboxActions(
  { createId, getCurrentTime, photoStorage }: SyncServices,
  getEngine: () => SyncEngine | null,
  onStorageFailure: () => void,
): OutboxActions {
  async function persistWrite(applyWrite: (engine: SyncEngine) => Promise<void>): Promise<boolean> {
    const engine = getEngine();
    if (!engine) return false;
    try {
      await applyWrite(engine);
      return true;
    } catch {
      if (engine === getEngine()) onStorageFailure();
      return false;
    }
  }

  function enqueueOperations(operations: Operation[]): Promise<boolean> {
    return persistWrite(({ outbox }) => outbox.enqueueOperations(() => operations));
  }

  /** Copies the photos first, so an upload is never queued without its file. */
  async function enqueueWithPhotos(
    placeId: string,
    uris: readonly string[],
    { before = [], after = [] }: { before?: Operation[]; after?: Operation[] } = {},
  ): Promise<string[] | null> {
    const photos = uris.map((uri) => ({ uri, photoId: createId() }));
    const uploads = photos.map(({ photoId }): Operation => ({
      type: 'uploadPhoto',
      placeId,
      photoId,
    }));
    const isSaved = await persistWrite(async ({ outbox, credentials: { userId } }) => {
      try {
        for (const { uri, photoId } of photos)
          await photoStorage.savePhoto({ userId, photoId }, uri);
        await outbox.enqueueOperations(() => [...before, ...uploads, ...after]);
      } catch (error) {
        await Promise.all(
          photos.map(({ photoId }) => photoStorage.removePhoto({ userId, photoId })),
        );
        throw error;
      }
    });
    return isSaved ? photos.map(({ photoId }) => photoId) : null;
  }

  function getTimestamp(): string {
    return new Date(getCurrentTime()).toISOString();
  }

  /** Always later than the version on screen, so a slow device clock cannot make an edit stale. */
  function getEditTime(engine: SyncEngine, placeId: string): number {
    const place = engine.getState().placesById.get(placeId);
    return Math.max(getCurrentTime(), place ? Date.parse(place.updatedAt) + 1 : 0);
  }

  function buildShares(placeId: string, friendIds: Ids): Operation[] {
    return friendIds.map((friendId) => ({ type: 'sharePlace', placeId, friendId }));
  }

  function resendDraftById(draftId: string): Promise<boolean> {
    return persistWrite((engine) =>
      engine.outbox.updateEntries((entries) =>
        resendDraft(entries, draftId, (placeId) => getEditTime(engine, placeId)),
      ),
    );
  }

  return {
    async createPlace(newFields, { likeInNote = null, friendIds = [], photoUris = [] } = {}) {
      const placeId = createId();
      const fields = { ...OPTIONAL_PLACE_FIELDS, ...omitUndefined(newFields) };
      const photoIds = await enqueueWithPhotos(placeId, photoUris, {
        before: [{ type: 'createPlace', placeId, fields, likeInNote, updatedAt: getTimestamp() }],
        after: buildShares(placeId, friendIds),
      });
      return photoIds && placeId;
    },

    async editPlace(placeId, changes) {
      const fields = omitUndefined(changes);
      if (Object.keys(fields).length === 0) return true;
      return persistWrite((engine) =>
        engine.outbox.enqueueOperations(() => {
          const updatedAt = new Date(getEditTime(engine, placeId)).toISOString();
          return [{ type: 'editPlace', placeId, fields, updatedAt }];
        }),
      );
    },

    deletePlace: (placeId) => enqueueOperations([{ type: 'deletePlace', placeId }]),

    async createCategory({ name, icon }) {
      const categoryId = createId();
      const isSaved = await enqueueOperations([{ type: 'createCategory', categoryId, name, icon }]);
      return isSaved ? categoryId : null;
    },

    addPhotos: (placeId, uris) => enqueueWithPhotos(placeId, uris),

    removePhoto: (placeId, photoId) =>
      enqueueOperations([{ type: 'deletePhoto', placeId, photoId }]),

    setCoverPhoto: (placeId, photoId) =>
      enqueueOperations([{ type: 'setCoverPhoto', placeId, photoId }]),

    async retryPhoto(photoId) {
      const draft = getEngine()
        ?.getState()
        .drafts.find(({ operation }) => 'photoId' in operation && operation.photoId === photoId);
      if (draft) return resendDraftById(draft.id);
      void getEngine()?.refreshData();
      return true;
    },

    sharePlace: (placeId, friendIds) => enqueueOperations(buildShares(placeId, friendIds)),

    unsharePlace: (placeId, friendIds) =>
      enqueueOperations(friendIds.map((friendId) => ({ type: 'unsharePlace', placeId, friendId }))),

    makePlacePrivate: (placeId) => enqueueOperations([{ type: 'makePlacePrivate', placeId }]),

    sharePlaces: (friendId, placeIds) =>
      enqueueOperations(
        splitIntoBatches(placeIds).map((ids) => ({ type: 'sharePlaces', friendId, placeIds: ids })),
      ),

    likeIn: (placeIds, note) =>
      enqueueOperations(
        placeIds.map((placeId) => ({ type: 'likeIn', placeId, note, likedAt: getTimestamp() })),
      ),

    removeLikeIn: (placeIds) =>
      enqueueOperations(placeIds.map((placeId) => ({ type: 'removeLikeIn', placeId }))),

    recommendPlace: (placeId, friendIds, message = null) =>
      enqueueOperations(
        friendIds.map((friendId) => ({
          type: 'recommendPlace',
          recommendationId: createId(),
          placeId,
          friendId,
          message,
        })),
      ),

    markRecommendationsRead: (ids, read = true) =>
      enqueueOperations(
        splitIntoBatches(ids).map((recommendationIds) => ({
          type: 'markRecommendations',
          recommendationIds,
          read,
        })),
      ),

    resendDraft: resendDraftById,

    discardDraft: (draftId) =>
      persistWrite(({ outbox }) =>
        outbox.updateEntries((entries) => discardDraft(entries, draftId)),
      ),
  };
}
