import type { StoredBackup } from '../../fakes/FakeBackupStore';

const CACHE_NAME = 'drive';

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
    const files = await Promise.all(responses.map(response => response.json()));
    return new PersistentDrive(cache, files);
  }

  override set(id: string, file: StoredBackup): this {
    void this.cache.put(`/${id}`, Response.json(file));
    return super.set(id, file);
  }

  override clear(): void {
    this.forEach(({ id }) => this.cache.delete(`/${id}`));
    super.clear();
  }
}
