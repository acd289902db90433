export type PhotoSource = 'camera' | 'gallery';

/** An upright JPEG without metadata, at most 1600 px on its long side. */
export interface PreparedPhoto {
  uri: string;
  width: number;
  height: number;
}

export type PickResult = { status: 'picked'; uris: string[] } | { status: 'permissionDenied' };

export interface PhotoPicker {
  /**
   * Opens the system's camera or gallery. `uris` is empty when the user cancels. It can exceed
   * `selectionLimit`, which browsers and some Android galleries do not enforce.
   */
  pickImages(source: PhotoSource, selectionLimit: number): Promise<PickResult>;
  /** Converts the picked image at `uri` for upload. Rejects when it cannot be decoded. */
  preparePhoto(uri: string): Promise<PreparedPhoto>;
}
