import type {
  FileExchange,
  PickedFile,
  SharedFile,
} from '../../../src/services/FileExchange';

function chooseFile(): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

/** Picks with the browser's file chooser, and shares as a download. */
export class BrowserFileExchange implements FileExchange {
  /** Makes reading and writing files fail. Sharing text still works. */
  isFailing = false;
  private readonly objectUrls: string[] = [];

  async pickFile(): Promise<PickedFile | null> {
    const file = await chooseFile();
    if (!file) {
      return null;
    }
    return {
      fileName: file.name,
      byteCount: file.size,
      readBytes: async () => {
        this.throwIfFailing();
        return new Uint8Array(await file.arrayBuffer());
      },
    };
  }

  async shareFile(file: SharedFile): Promise<'shared'> {
    this.throwIfFailing();
    this.downloadFile(file);
    return 'shared';
  }

  async shareText(content: string): Promise<void> {
    this.downloadFile({
      fileName: 'shared.txt',
      mimeType: 'text/plain',
      content,
    });
  }

  async deleteTemporaryFiles(): Promise<void> {
    this.objectUrls.splice(0).forEach(url => URL.revokeObjectURL(url));
  }

  private downloadFile({ fileName, mimeType, content }: SharedFile): void {
    const link = document.createElement('a');
    link.download = fileName;
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    this.objectUrls.push(link.href);
    link.click();
  }

  private throwIfFailing(): void {
    if (this.isFailing) {
      throw new Error('BrowserFileExchange: injected failure');
    }
  }
}
