/** What reading a copy can find. On a new phone, iCloud lists a file before it has arrived. */
export type CopyContents =
  | { state: 'found'; json: string }
  | { state: 'downloading' }
  | { state: 'none' }
  | { state: 'unavailable' }
  /** Larger than the limit asked for, and so not read. */
  | { state: 'too-large' };

/** A write only saves on the phone, even in airplane mode. This says whether it has left. */
export type UploadStatus =
  { state: 'uploaded' } | { state: 'waiting' } | { state: 'failed'; reason: string };

/** A flat folder of JSON snapshots. */
export interface SnapshotFolder {
  /** Replaces a copy of the same name in one step, or throws. */
  write(name: string, json: string): Promise<void>;
  /** Begins the download of a copy that has not arrived. */
  read(name: string, maxBytes: number): Promise<CopyContents>;
  /** File names, those still to be downloaded included. */
  list(): Promise<string[]>;
  /** Does nothing if there is no such copy. */
  remove(name: string): Promise<void>;
}

/** The app's folder in iCloud Drive. While unavailable, `write`, `list` and `remove` throw. */
export interface SnapshotStore extends SnapshotFolder {
  /** False when the user is signed out or has turned iCloud Drive off for the app. */
  isAvailable(): Promise<boolean>;
  uploadStatus(name: string): Promise<UploadStatus>;
}
