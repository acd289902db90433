import { valibotResolver } from '@hookform/resolvers/valibot';
import { useLocales } from 'expo-localization';
import { useState } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';

import { hasUserChanges } from '@/domain/placeForm/changes';
import { createPlaceFormSchema } from '@/domain/placeForm/schema';
import { getPlaceFields, type PlaceFormValues } from '@/domain/placeForm/values';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import type { PlaceFields } from '@/sync/operations';

export type PlaceFormMethods = UseFormReturn<PlaceFormValues>;

export interface PlaceFormState {
  form: PlaceFormMethods;
  /** The values at mount. Later changes to the place never overwrite the form. */
  initialValues: PlaceFormValues;
  getFields: (values: PlaceFormValues) => PlaceFields;
  allowLeaving: () => void;
}

export function usePlaceForm(getInitialValues: () => PlaceFormValues): PlaceFormState {
  const [{ regionCode }] = useLocales();
  const [initialValues] = useState(getInitialValues);
  const form = useForm<PlaceFormValues>({
    defaultValues: initialValues,
    resolver: valibotResolver(createPlaceFormSchema(regionCode)),
  });
  const hasUnsavedChanges = useWatch({
    control: form.control,
    compute: (values: PlaceFormValues) => hasUserChanges(initialValues, values),
  });
  const { allowLeaving } = useUnsavedChangesGuard(hasUnsavedChanges);

  return {
    form,
    initialValues,
    getFields: (values) => getPlaceFields(values, regionCode),
    allowLeaving,
  };
}

/** Sets several values, and checks again each of them that shows an error. */
export function updateFormValues(form: PlaceFormMethods, values: Partial<PlaceFormValues>): void {
  const names = Object.keys(values) as (keyof PlaceFormValues)[];
  for (const name of names) form.setValue(name, values[name] ?? null);
  const invalidNames = names.filter((name) => form.getFieldState(name).invalid);
  if (invalidNames.length > 0) void form.trigger(invalidNames);
}
