import { valibotResolver } from '@hookform/resolvers/valibot';
import { useEffect, useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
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
  const { control, handleSubmit } = useForm({
    resolver: valibotResolver(feedbackFormSchema),
    defaultValues: { text: unsentFeedback },
  });
  const hasText = useWatch({ control, name: 'text' }) !== '';
  const { allowLeaving } = useUnsavedChangesGuard(hasText || screenshotUri !== null);
  const { mutate, isPending, error } = useSendFeedback();

  // The form holds the text from here on, so discarding it discards the only copy.
  useEffect(() => setUnsentFeedback(''), [setUnsentFeedback]);

  function closeScreen(): void {
    allowLeaving();
    navigation.goBack();
  }

  const submitForm = handleSubmit(({ text }) =>
    mutate(
      { text, screenshotUri },
      {
        onSuccess() {
          closeScreen();
          showToast({ variant: 'success', message: 'Thanks! Your feedback was sent.' });
        },
        onError(cause) {
          if (!hasErrorCode(cause, 'unauthenticated')) return;
          // Sign-in follows, and `UnsentFeedbackNotice` then offers the text again.
          setUnsentFeedback(text);
          closeScreen();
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
