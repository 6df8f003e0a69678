export type ImageSourceName = 'camera' | 'photos' | 'clipboard';

export type ImageSourceFailure =
  'permissionDenied' | 'noCamera' | 'emptyClipboard' | 'unreadable';

export type ImageSourceResult =
  | { status: 'read'; bytes: Uint8Array }
  | { status: 'cancelled' }
  | { status: 'failed'; reason: ImageSourceFailure };

/** Each source delivers an encoded image as the platform provides it, in any format and size. */
export type ImageSources = Record<
  ImageSourceName,
  () => Promise<ImageSourceResult>
>;
