import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, type ButtonProps } from '@/components/ui';

/** A question followed by a text button, such as "New here? Create an account". */
export function PromptLink({
  prompt,
  ...buttonProps
}: ButtonProps & { prompt: string }): ReactNode {
  return (
    <View style={styles.row}>
      <AppText color="textSecondary">{prompt}</AppText>
      <Button variant="text" {...buttonProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center' },
});
