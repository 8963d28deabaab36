/** Named byte arrays that are too large for localStorage, kept in the browser's Cache Storage. */
export class BlobStore {
  constructor(private readonly storeName: string) {}

  async readBlob(name: string): Promise<Uint8Array | null> {
    const response = await caches.match(toCacheKey(name), { cacheName: this.storeName });
    return response ? new Uint8Array(await response.arrayBuffer()) : null;
  }

  async writeBlob(name: string, bytes: Uint8Array): Promise<void> {
    const cache = await caches.open(this.storeName);
    await cache.put(toCacheKey(name), new Response(new Uint8Array(bytes)));
  }

  async deleteBlob(name: string): Promise<void> {
    const cache = await caches.open(this.storeName);
    await cache.delete(toCacheKey(name));
  }

  async deleteAll(): Promise<void> {
    await caches.delete(this.storeName);
  }
}

/** A key is a URL, so without the slash it would depend on the current screen's path. */
function toCacheKey(name: string): string {
  return `/${name}`;
}
