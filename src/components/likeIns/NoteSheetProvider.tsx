import { useCallback, useState, type PropsWithChildren, type ReactNode } from 'react';

import { OpenNoteSheetContext } from '@/hooks/likeIns/useOpenNoteSheet';
import { useSession } from '@/store';

import { NoteSheet } from './NoteSheet';

interface NoteSheetState {
  placeId: string;
  isOpen: boolean;
  /** The sheet's key, so each opening remounts it. */
  openCount: number;
}

/** Hosts the one note sheet, which outlives the list row or toast that opened it. */
export function NoteSheetProvider({ children }: PropsWithChildren): ReactNode {
  const [state, setState] = useState<NoteSheetState | null>(null);
  const openNoteSheet = useCallback((placeId: string) => {
    setState((previous) => ({ placeId, isOpen: true, openCount: (previous?.openCount ?? 0) + 1 }));
  }, []);
  if (useSession().status !== 'signedIn' && state) setState(null);

  return (
    <OpenNoteSheetContext value={openNoteSheet}>
      {children}
      {state && (
        <NoteSheet
          key={state.openCount}
          placeId={state.placeId}
          isOpen={state.isOpen}
          onClose={() => setState({ ...state, isOpen: false })}
        />
      )}
    </OpenNoteSheetContext>
  );
}
