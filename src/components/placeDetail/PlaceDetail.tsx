import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Place } from '@/api/types';
import { LikeInButton } from '@/components/likeIns/LikeInButton';
import { OfflineBanner } from '@/components/lists/ListStates';
import { ShareSheet } from '@/components/sharing/ShareSheet';
import { Button } from '@/components/ui';
import type { Venue } from '@/domain/venues';
import { useOpenNoteSheet } from '@/hooks/likeIns/useOpenNoteSheet';
import { useVenuePhotos } from '@/hooks/placeDetail/useVenuePhotos';
import { useCategory } from '@/hooks/places/useCategory';
import { spacing, useIsCompactLayout } from '@/theme';

import { DetailLayout, type HeroFrame } from './DetailLayout';
import { DetailsSection } from './DetailsSection';
import { FailedUploads } from './FailedUploads';
import { MissingLikeInOffer } from './MissingLikeInOffer';
import { NotesSection } from './NotesSection';
import { OtherPlacesSection } from './OtherPlacesSection';
import { PhotoCarousel } from './PhotoCarousel';
import { PhotoViewer } from './PhotoViewer';
import { PlaceActions } from './PlaceActions';
import { PlaceHeading } from './PlaceHeading';
import { PrivateNotesSection } from './PrivateNotesSection';
import { RecommendationNotes } from './RecommendationNotes';
import { SharedWithSection } from './SharedWithSection';

/** The fields of `place`, with the people, notes and photos of its whole `venue`. */
export function PlaceDetail({ venue, place }: { venue: Venue; place: Place }): ReactNode {
  const isCompact = useIsCompactLayout();
  const category = useCategory(place.categoryId);
  const photos = useVenuePhotos(venue, place);
  const openNoteSheet = useOpenNoteSheet();
  // `openCount` is the sheet's key, so each opening remounts the form.
  const [shareSheet, setShareSheet] = useState({ isOpen: false, openCount: 0 });
  // Held here, because the carousel remounts when the layout changes between narrow and wide.
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  if (viewerIndex !== null && photos.length === 0) setViewerIndex(null);

  const { ownPlace, viewerLikeIn } = venue;
  const otherPlaces = venue.places.filter(({ id }) => id !== place.id);
  const editNote = () => openNoteSheet(place.id);
  const openShareSheet = () => setShareSheet({ isOpen: true, openCount: shareSheet.openCount + 1 });

  function renderPhotos(frame: HeroFrame): ReactNode {
    return <PhotoCarousel {...frame} photos={photos} onOpenPhoto={setViewerIndex} />;
  }

  const footer = (
    <View style={styles.footer}>
      <LikeInButton venue={venue} place={place} size="large" style={styles.likeInButton} />
      {viewerLikeIn && (
        <Button
          variant="secondary"
          icon={isCompact ? undefined : 'pencil-outline'}
          label={viewerLikeIn.note ? 'Edit note' : 'Add note'}
          onPress={editNote}
          style={styles.noteButton}
        />
      )}
    </View>
  );

  return (
    <>
      <DetailLayout
        title={place.name}
        category={category}
        renderPhotos={photos.length > 0 ? renderPhotos : undefined}
        footer={footer}
      >
        <PlaceHeading venue={venue} place={place} />
        <RecommendationNotes venue={venue} />
        <PlaceActions venue={venue} place={place} onShare={openShareSheet} />
        <OfflineBanner />
        {ownPlace && <FailedUploads place={ownPlace} />}
        <MissingLikeInOffer venue={venue} />
        <NotesSection venue={venue} onEditNote={editNote} />
        <DetailsSection venue={venue} place={place} />
        {ownPlace?.notes ? <PrivateNotesSection notes={ownPlace.notes} /> : null}
        {ownPlace?.id === place.id && <SharedWithSection place={place} onShare={openShareSheet} />}
        {otherPlaces.length > 0 && (
          <OtherPlacesSection places={otherPlaces} displayedName={place.name} />
        )}
      </DetailLayout>
      {viewerIndex !== null && (
        <PhotoViewer
          placeName={place.name}
          photos={photos}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
      <ShareSheet
        key={shareSheet.openCount}
        venue={venue}
        place={place}
        isOpen={shareSheet.isOpen}
        onClose={() => setShareSheet({ ...shareSheet, isOpen: false })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  likeInButton: { flexGrow: 4 },
  noteButton: { flexGrow: 1, paddingHorizontal: spacing.md },
});
