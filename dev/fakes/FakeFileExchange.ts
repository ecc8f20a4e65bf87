import type {
  FileExchange,
  PickedFile,
  SharedFile,
} from '../../src/services/FileExchange';

type FileOperation = 'pickFile' | 'readBytes' | 'shareFile' | 'shareText';

export class FakeFileExchange implements FileExchange {
  readonly sharedFiles: SharedFile[] = [];
  readonly sharedTexts: string[] = [];
  /** The shared files that `deleteTemporaryFiles` has not removed yet. */
  temporaryFiles: SharedFile[] = [];
  shareResult: 'shared' | 'cancelled' = 'shared';
  /** Each operation in this set rejects. */
  readonly failingOperations = new Set<FileOperation>();
  private readonly queuedFiles: PickedFile[] = [];

  /**
   * Sets the result of the next `pickFile`; with an empty queue the user
   * cancels. `byteCount` overrides the size that the file reports.
   */
  queueFile(
    fileName: string,
    content: string | Uint8Array,
    byteCount?: number | null,
  ): void {
    const bytes =
      typeof content === 'string' ? new TextEncoder().encode(content) : content;
    this.queuedFiles.push({
      fileName,
      byteCount: byteCount === undefined ? bytes.length : byteCount,
      readBytes: async () => {
        this.throwIfFailing('readBytes');
        return bytes;
      },
    });
  }

  async pickFile(): Promise<PickedFile | null> {
    this.throwIfFailing('pickFile');
    return this.queuedFiles.shift() ?? null;
  }

  async shareFile(file: SharedFile): Promise<'shared' | 'cancelled'> {
    this.throwIfFailing('shareFile');
    this.sharedFiles.push(file);
    this.temporaryFiles.push(file);
    return this.shareResult;
  }

  async shareText(text: string): Promise<void> {
    this.throwIfFailing('shareText');
    this.sharedTexts.push(text);
  }

  async deleteTemporaryFiles(): Promise<void> {
    this.temporaryFiles = [];
  }

  private throwIfFailing(operation: FileOperation): void {
    if (this.failingOperations.has(operation)) {
      throw new Error(`FakeFileExchange: injected failure in ${operation}`);
    }
  }
}
