import type { ExportedFile, FileService } from '@/services/files';

export function createFakeFiles(): FileService & { exportedFiles: ExportedFile[] } {
  const exportedFiles: ExportedFile[] = [];
  return {
    exportedFiles,
    openFile: async (uri) => new Blob([uri], { type: 'image/jpeg' }),
    exportFile: async (file) => void exportedFiles.push(file),
    deleteExports: async () => void exportedFiles.splice(0),
  };
}
