export interface ExportedFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface FileService {
  /** Opens a picked photo as a part of a multipart request. */
  openFile(uri: string): Promise<Blob>;
  /** Opens the share sheet on a phone, and starts a download on the web. */
  exportFile(file: ExportedFile): Promise<void>;
  /** Deletes the copies that `exportFile` left in the app's own storage. */
  deleteExports(): Promise<void>;
}
