import { useState } from 'react';
import type { FieldErrors } from 'react-hook-form';

import { type ConfirmOptions, useConfirm } from '@/components/ui';
import type { PlaceFormValues } from '@/domain/placeForm/values';

import type { PlaceFormMethods } from './usePlaceForm';

const CONFIRM_PIN_OPTIONS: ConfirmOptions = {
  title: 'Are you there now?',
  message: 'You typed an address or city, but the pin is still at your current position.',
  confirmLabel: 'Yes, save here',
  cancelLabel: 'Move the pin',
};

interface SubmitOptions {
  form: PlaceFormMethods;
  /** Resolves with false when nothing was stored and the form must stay open. */
  onSave: (values: PlaceFormValues) => Promise<boolean>;
  onPinNeeded: () => void;
}

interface PlaceFormSubmission {
  submitForm: () => Promise<void>;
  /** Stays true after a save, so that a second tap during the transition saves no second place. */
  isSaving: boolean;
}

function needsPinConfirmation(values: PlaceFormValues): boolean {
  const hasTypedAddress = values.isAddressTyped && values.address.trim() !== '';
  const hasTypedCity = values.isCityTyped && values.city.trim() !== '';
  return values.isPinAtDevice && (hasTypedAddress || hasTypedCity);
}

export function useSubmitPlaceForm({
  form,
  onSave,
  onPinNeeded,
}: SubmitOptions): PlaceFormSubmission {
  const confirm = useConfirm();
  const [isSaving, setIsSaving] = useState(false);

  async function handleValid(values: PlaceFormValues): Promise<void> {
    if (needsPinConfirmation(values)) {
      setIsSaving(false);
      if (!(await confirm(CONFIRM_PIN_OPTIONS))) return onPinNeeded();
      setIsSaving(true);
    }
    if (!(await onSave(values))) setIsSaving(false);
  }

  // react-hook-form focuses the first invalid text field, which scrolls it into view.
  function handleInvalid({ position, ...textErrors }: FieldErrors<PlaceFormValues>): void {
    setIsSaving(false);
    if (position && Object.keys(textErrors).length === 0) onPinNeeded();
  }

  function submitForm(): Promise<void> {
    setIsSaving(true);
    return form.handleSubmit(handleValid, handleInvalid)();
  }

  return { submitForm, isSaving };
}
