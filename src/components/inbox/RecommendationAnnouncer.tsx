import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import { showToast } from '@/components/ui';
import { getFirstName } from '@/domain/likeInSummary';
import { useActions, usePlacesById, useRecommendations } from '@/store';

/** Shows a toast for each recommendation sent while the app is open, except on the Inbox. */
export function RecommendationAnnouncer(): null {
  const navigation = useNavigation();
  const recommendations = useRecommendations();
  const placesById = usePlacesById();
  const { markRecommendationsRead } = useActions();
  const [mountTimeMs] = useState(Date.now);
  const announcedIdsRef = useRef(new Set(recommendations.map(({ id }) => id)));

  useEffect(() => {
    // Oldest first, so that the newest toast is the one that stays.
    const unread = recommendations.filter(({ read }) => !read).reverse();
    for (const { id, placeId, sender, message, createdAt } of unread) {
      if (announcedIdsRef.current.has(id) || Date.parse(createdAt) < mountTimeMs) continue;
      // The place can arrive after its recommendation, which runs this effect again.
      const place = placeId === null ? undefined : placesById.get(placeId);
      if (!place) continue;

      announcedIdsRef.current.add(id);
      if (navigation.getState()?.routes.at(-1)?.name === 'Inbox') continue;
      showToast({
        message: `${getFirstName(sender)} recommends ${place.name}`,
        detail: message ?? undefined,
        icon: 'map-marker-star',
        action: {
          label: 'View',
          onPress: () => {
            void markRecommendationsRead([id]);
            navigation.navigate('PlaceDetail', { placeId: place.id });
          },
        },
      });
    }
  }, [recommendations, placesById, mountTimeMs, navigation, markRecommendationsRead]);

  return null;
}
