import type { StoredBackup } from '../../fakes/FakeBackupStore';

const CACHE_NAME = 'drive-files';
const METADATA_HEADER = 'X-Metadata';

/** The content is the body, since serializing it as JSON would block the UI. */
function createResponse({ content, ...metadata }: StoredBackup): Response {
  const headers = { [METADATA_HEADER]: JSON.stringify(metadata) };
  return new Response(content, { headers });
}

async function parseResponse(response: Response): Promise<StoredBackup> {
  const metadata = JSON.parse(response.headers.get(METADATA_HEADER) ?? '');
  return { ...metadata, content: await response.text() };
}

/** Keeps the files in the Cache API, as they are too large for localStorage. */
export class PersistentDrive extends Map<string, StoredBackup> {
  private constructor(
    private readonly cache: Cache,
    files: readonly StoredBackup[],
  ) {
    super();
    files.forEach(file => super.set(file.id, file));
  }

  static async load(): Promise<PersistentDrive> {
    const cache = await caches.open(CACHE_NAME);
    const responses = await cache.matchAll();
    const files = await Promise.all(responses.map(parseResponse));
    return new PersistentDrive(cache, files);
  }

  override set(id: string, file: StoredBackup): this {
    void this.cache.put(`/${id}`, createResponse(file));
    return super.set(id, file);
  }

  override clear(): void {
    this.forEach(({ id }) => this.cache.delete(`/${id}`));
    super.clear();
  }
}
