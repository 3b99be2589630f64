/** `uris` are temporary copies that the app owns, in the order that the user took or chose them. */
export type PhotoResult =
  { status: 'captured'; uris: string[] } | { status: 'cancelled' } | { status: 'unavailable' };

/** The system interfaces that supply photos. No method rejects. */
export interface PhotoSources {
  /** Does not prompt. */
  hasCameraPermission(): Promise<boolean>;
  /** Prompts if the system still allows it. Resolves with whether permission is granted. */
  requestCameraPermission(): Promise<boolean>;
  launchCamera(): Promise<PhotoResult>;
  /** The edge-detecting scanner. iOS ignores `maxCount`. */
  launchScanner(maxCount: number): Promise<PhotoResult>;
  /** The system photo picker, which needs no permission. */
  launchPhotoPicker(maxCount: number): Promise<PhotoResult>;
  /** The photos that an earlier launch did not import, as when Android destroyed the app. */
  takePendingPhotoUris(): Promise<string[]>;
}
