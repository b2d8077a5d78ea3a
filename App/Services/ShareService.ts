export interface SharedFile {
  /** A file in the cache directory; the receiver sees its base name. */
  path: string;
  mimeType: string;
  title: string;
}

export interface ShareService {
  /** Also resolves when the user dismisses the share sheet. */
  shareFile(file: SharedFile): Promise<void>;
}
