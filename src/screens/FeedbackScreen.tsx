import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { hasErrorCode } from '@/api/errors';
import { SubmitButton } from '@/components/auth/SubmitButton';
import { ScreenshotField } from '@/components/profile/ScreenshotField';
import { AppText, FormScreen, FormTextField, showToast, StackHeader } from '@/components/ui';
import { feedbackFormSchema, MAX_FEEDBACK_LENGTH } from '@/domain/accountForms';
import { useSendFeedback } from '@/hooks/profile/useSendFeedback';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import type { RootScreenProps } from '@/navigation/types';
import { usePreference } from '@/store';

export function FeedbackScreen({ navigation }: RootScreenProps<'Feedback'>): ReactNode {
  const [unsentFeedback, setUnsentFeedback] = usePreference('unsentFeedback');
  const [screenshotUri, setScreenshotUri] = useState<string | null>(null);
  const { control, handleSubmit, formState } = useForm({
    resolver: valibotResolver(feedbackFormSchema),
    defaultValues: { text: unsentFeedback },
  });
  const { allowLeaving } = useUnsavedChangesGuard(formState.isDirty || screenshotUri !== null);
  const { mutate, isPending, error } = useSendFeedback();

  function closeScreen(unsentText: string): void {
    setUnsentFeedback(unsentText);
    allowLeaving();
    navigation.goBack();
  }

  const submitForm = handleSubmit(({ text }) =>
    mutate(
      { text, screenshotUri },
      {
        onSuccess() {
          closeScreen('');
          showToast({ variant: 'success', message: 'Thanks! Your feedback was sent.' });
        },
        onError(cause) {
          // Sign-in follows, and the form has the text again afterwards.
          if (hasErrorCode(cause, 'unauthenticated')) closeScreen(text);
        },
      },
    ),
  );

  return (
    <FormScreen
      header={<StackHeader title="Feedback" />}
      footer={
        <SubmitButton label="Send" onPress={submitForm} isPending={isPending} error={error} />
      }
    >
      <AppText color="textSecondary">
        Found a bug, or have an idea? It goes to the people who make Pinfolk, with your username.
      </AppText>
      <FormTextField
        control={control}
        name="text"
        label="Your message"
        placeholder="What happened, and what did you expect?"
        multiline
        characterLimit={MAX_FEEDBACK_LENGTH}
        style={styles.message}
      />
      <ScreenshotField uri={screenshotUri} onChange={setScreenshotUri} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  message: { minHeight: 180 },
});
