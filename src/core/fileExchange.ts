export interface PickedFile {
  name: string;
  uri: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array<ArrayBuffer>>;
}

/** Moves files between the app and the user, through the system's picker and share sheet. */
export interface FileExchange {
  /** Accepts any file type. Returns null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  shareFile(file: { name: string; uri: string; mimeType: string }): Promise<void>;
}
