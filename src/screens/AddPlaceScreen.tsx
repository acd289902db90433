import type { ReactElement } from 'react';
import * as v from 'valibot';

import { PlaceForm } from '@/components/placeForm/PlaceForm';
import { SavedPlaceNotice } from '@/components/placeForm/SavedPlaceNotice';
import { hasPersonalInput } from '@/domain/placeForm/changes';
import { providerPlaceSchema } from '@/domain/placeForm/schema';
import {
  EMPTY_PLACE_FORM,
  getProviderValues,
  type PlaceFormValues,
} from '@/domain/placeForm/values';
import { usePlaceForm } from '@/hooks/placeForm/usePlaceForm';
import { useSavePlace } from '@/hooks/placeForm/useSavePlace';
import type { RootScreenProps } from '@/navigation/types';

export function AddPlaceScreen({ navigation, route }: RootScreenProps<'AddPlace'>): ReactElement {
  const formState = usePlaceForm(() => {
    const { success, output } = v.safeParse(providerPlaceSchema, route.params?.providerPlace);
    return { ...EMPTY_PLACE_FORM, ...(success && getProviderValues(output)) };
  });
  const { form, allowLeaving } = formState;
  const { saveNewPlace } = useSavePlace(formState);

  async function handleSave(values: PlaceFormValues): Promise<boolean> {
    const placeId = await saveNewPlace(values);
    if (!placeId) return false;
    allowLeaving();
    navigation.replace('PlaceDetail', { placeId });
    return true;
  }

  function openSavedPlace(placeId: string): void {
    if (!hasPersonalInput(form.getValues())) allowLeaving();
    navigation.replace('PlaceDetail', { placeId });
  }

  return (
    <PlaceForm
      form={form}
      title="Add place"
      saveLabel="Save place"
      onSave={handleSave}
      notice={<SavedPlaceNotice onOpen={openSavedPlace} />}
    />
  );
}
