export interface SharedFile {
  readonly fileName: string;
  readonly mimeType: string;
  /** Written as UTF-8. */
  readonly content: string;
}

export interface PickedFile {
  readonly fileName: string;
  /** Null when the file's provider does not report a size. */
  readonly byteCount: number | null;
  /** Keeps no copy of the file on the device afterwards. */
  readBytes(): Promise<Uint8Array>;
}

/** Moves files into and out of the app through the system's own dialogs. */
export interface FileExchange {
  /** Returns null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Writes a temporary file and opens the share sheet. Rejects if it cannot. */
  shareFile(file: SharedFile): Promise<'shared' | 'cancelled'>;
  /** Opens the share sheet without writing a file. */
  shareText(text: string): Promise<void>;
  /** Deletes every temporary file that `shareFile` or `pickFile` created. */
  deleteTemporaryFiles(): Promise<void>;
}
