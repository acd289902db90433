import { getErrorCodeMessage } from '@/api/errorMessages';
import type { Recommendation } from '@/api/types';
import type { ToastOptions } from '@/components/ui';
import { getFirstName } from '@/domain/userNames';
import type { SyncNotice } from '@/store';

type Refusal = Extract<SyncNotice, { type: 'refusal' }>;

function describeRefusedAction({ operationType, placeName }: Refusal): string {
  const place = placeName ?? 'this place';
  const actions: Record<Refusal['operationType'], string> = {
    createPlace: `save ${place}`,
    editPlace: `update ${place}`,
    deletePlace: `delete ${place}`,
    createCategory: 'create your category',
    uploadPhoto: `add a photo to ${place}`,
    deletePhoto: `remove a photo from ${place}`,
    setCoverPhoto: `change the cover of ${place}`,
    sharePlace: `share ${place}`,
    sharePlaces: 'share your places',
    unsharePlace: `stop sharing ${place}`,
    makePlacePrivate: `make ${place} private`,
    likeIn: `save your like-in on ${place}`,
    removeLikeIn: `remove your like-in from ${place}`,
    recommendPlace: `recommend ${place}`,
    markRecommendations: 'update your Inbox',
  };
  return actions[operationType];
}

export function describeNotice(
  notice: SyncNotice,
  onOpenRecommendation: (recommendation: Recommendation) => void,
): ToastOptions {
  switch (notice.type) {
    case 'staleEdit':
      return {
        variant: 'error',
        icon: 'history',
        message: `${notice.placeName ?? 'This place'} was changed more recently on another device`,
        detail: 'We kept the newer version.',
      };
    case 'noLongerShared':
      return { icon: 'lock', message: 'No longer shared', detail: notice.placeName ?? undefined };
    case 'placeDeleted':
      return {
        variant: 'error',
        icon: 'delete',
        message: `${notice.placeName ?? 'A place'} was deleted on another device`,
        detail: 'Your changes to it weren’t saved.',
      };
    case 'refusal':
      return {
        variant: 'error',
        message: `Couldn’t ${describeRefusedAction(notice)}`,
        detail: getErrorCodeMessage(notice.errorCode),
      };
    case 'storageFull':
      return {
        variant: 'error',
        message: 'Couldn’t save to this device',
        detail: 'Free up some storage and try again. Your earlier changes are safe.',
      };
    case 'recommendation': {
      const { recommendation, placeName } = notice;
      return {
        icon: 'map-marker-star',
        message: `${getFirstName(recommendation.sender)} recommends ${placeName ?? 'a place'}`,
        detail: recommendation.message ?? undefined,
        action: { label: 'View', onPress: () => onOpenRecommendation(recommendation) },
      };
    }
  }
}
