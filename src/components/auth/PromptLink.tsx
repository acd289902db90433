import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, type ButtonProps } from '@/components/ui';
import { layout, spacing, typography } from '@/theme';

/** A question followed by a text button, such as "New here? Create an account". */
export function PromptLink({
  prompt,
  ...buttonProps
}: ButtonProps & { prompt: string }): ReactNode {
  return (
    <View style={styles.row}>
      <AppText color="textSecondary" style={styles.prompt}>
        {prompt}
      </AppText>
      <Button variant="text" style={styles.button} {...buttonProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center' },
  // Shares the button's baseline, and mirrors its padding so that the sentence is centred.
  prompt: { lineHeight: typography.button.lineHeight, paddingLeft: spacing.xs },
  button: { minHeight: layout.minTouchTarget, paddingHorizontal: spacing.xs },
});
