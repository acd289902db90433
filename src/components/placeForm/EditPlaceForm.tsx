import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import type { Place } from '@/api/types';
import { Banner, Button, showToast, useConfirm } from '@/components/ui';
import { getEditValues, type PlaceFormValues } from '@/domain/placeForm/values';
import { usePlaceForm } from '@/hooks/placeForm/usePlaceForm';
import { useSavePlace } from '@/hooks/placeForm/useSavePlace';
import { useVenue } from '@/hooks/venues/useVenues';
import type { RootScreenProps } from '@/navigation/types';
import { useActions, usePlace } from '@/store';

import { PlaceForm } from './PlaceForm';

/** Edits the viewer's `initialPlace`. If it is deleted meanwhile, the form saves a new place. */
export function EditPlaceForm({ initialPlace }: { initialPlace: Place }): ReactNode {
  const navigation = useNavigation<RootScreenProps<'EditPlace'>['navigation']>();
  const confirm = useConfirm();
  const { deletePlace } = useActions();
  const place = usePlace(initialPlace.id);
  const venue = useVenue(initialPlace.id);
  const formState = usePlaceForm(() =>
    getEditValues(initialPlace, venue?.viewerLikeIn?.note ?? null),
  );
  const { saveNewPlace, saveChanges } = useSavePlace(formState);
  const [isDeleting, setIsDeleting] = useState(false);
  const isDeletedElsewhere = !place && !isDeleting;

  async function storePlace(values: PlaceFormValues): Promise<string | null> {
    if (!place || !venue) return saveNewPlace(values);
    return (await saveChanges(place.id, venue, values)) ? place.id : null;
  }

  async function handleSave(values: PlaceFormValues): Promise<boolean> {
    const placeId = await storePlace(values);
    if (!placeId) return false;
    formState.allowLeaving();
    navigation.popTo('PlaceDetail', { placeId });
    return true;
  }

  async function handleDelete({ id, name }: Place): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete this place?',
      message: `${name} will be deleted for good, with its photos, like-ins and shares.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setIsDeleting(true);
    if (!(await deletePlace(id))) {
      setIsDeleting(false);
      return;
    }
    formState.allowLeaving();
    navigation.popToTop();
    showToast({ message: 'Place deleted', icon: 'trash-can-outline' });
  }

  return (
    <PlaceForm
      form={formState.form}
      title="Edit place"
      saveLabel={isDeletedElsewhere ? 'Save as new' : 'Save changes'}
      place={place}
      onSave={handleSave}
      notice={
        isDeletedElsewhere && (
          <Banner
            variant="warning"
            title="Deleted on another device"
            message="What’s in this form is still here. You can save it as a new place."
          />
        )
      }
    >
      {place && (
        <Button
          variant="destructiveText"
          icon="trash-can-outline"
          label="Delete place"
          onPress={() => handleDelete(place)}
        />
      )}
    </PlaceForm>
  );
}
