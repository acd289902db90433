import { createContext, use } from 'react';

type OpenNoteSheet = (placeId: string) => void;

export const OpenNoteSheetContext = createContext<OpenNoteSheet | null>(null);

/** Opens the editor for the viewer's note on the venue that holds `placeId`. */
export function useOpenNoteSheet(): OpenNoteSheet {
  const openNoteSheet = use(OpenNoteSheetContext);
  if (!openNoteSheet) throw new Error('useOpenNoteSheet requires a NoteSheetProvider ancestor');
  return openNoteSheet;
}
