import { createContext, useContext } from 'react';

type OpenNoteSheet = (placeId: string) => void;

export const OpenNoteSheetContext = createContext<OpenNoteSheet | null>(null);

/** Opens the editor for the viewer's note on the venue that holds `placeId`. */
export function useOpenNoteSheet(): OpenNoteSheet {
  const openNoteSheet = useContext(OpenNoteSheetContext);
  if (!openNoteSheet) throw new Error('useOpenNoteSheet was called outside NoteSheetProvider');
  return openNoteSheet;
}
