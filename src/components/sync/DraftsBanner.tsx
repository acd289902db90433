import { useState, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { AppText, Banner, Sheet } from '@/components/ui';
import { useDrafts } from '@/store';

import { DraftCard } from './DraftCard';

/** Announces the changes that the server refused, and opens a sheet to resend or discard them. */
export function DraftsBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const drafts = useDrafts();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (isSheetOpen && drafts.length === 0) setIsSheetOpen(false);

  return (
    <>
      {drafts.length > 0 && (
        <Banner
          variant="error"
          message={
            drafts.length === 1
              ? '1 change couldn’t be saved'
              : `${drafts.length} changes couldn’t be saved`
          }
          action={{ label: 'Review', onPress: () => setIsSheetOpen(true) }}
          style={style}
        />
      )}
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title="Unsaved changes">
        <AppText color="textSecondary">
          These stay on this device until you send them again or discard them.
        </AppText>
        {drafts.map((draft) => (
          <DraftCard key={draft.id} draft={draft} />
        ))}
      </Sheet>
    </>
  );
}
