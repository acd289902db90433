export interface ShareSelection {
  /** The shares that the selector showed when the user first changed it. */
  initialIds: string[];
  friendIds: string[];
  /** True once the user has chosen Private, which also ends shares that this device has not seen. */
  isReset: boolean;
}

interface ShareChanges {
  /** Applies before `addedIds`. */
  shouldMakePrivate: boolean;
  addedIds: string[];
  removedIds: string[];
}

/** A null `selection` is an untouched selector, which changes nothing. */
export function getShareChanges(selection: ShareSelection | null): ShareChanges {
  const { initialIds = [], friendIds = [], isReset = false } = selection ?? {};
  if (isReset || (friendIds.length === 0 && initialIds.length > 0)) {
    return { shouldMakePrivate: true, addedIds: friendIds, removedIds: [] };
  }
  return {
    shouldMakePrivate: false,
    addedIds: friendIds.filter((id) => !initialIds.includes(id)),
    removedIds: initialIds.filter((id) => !friendIds.includes(id)),
  };
}
