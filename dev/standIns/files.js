import { createMemoryFiles } from "./memoryFiles";

function createEntry(blob) {
  return { size: blob.size, uri: URL.createObjectURL(blob) };
}

/** Stores files in the browser's Cache Storage, and shows them through object URLs. */
export async function createFilesStandIn() {
  const cache = await caches.open("files");
  const entries = new Map();
  for (const request of await cache.keys()) {
    const response = await cache.match(request);
    entries.set(new URL(request.url).pathname.slice(1), createEntry(await response.blob()));
  }

  return createMemoryFiles({
    entries,
    async fetchFile({ url, path, signal }) {
      const response = await fetch(url, { signal });
      if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
      const blob = await response.blob();
      await cache.put(`/${path}`, new Response(blob));
      return createEntry(blob);
    },
    onDelete: (path) => cache.delete(`/${path}`),
  });
}
