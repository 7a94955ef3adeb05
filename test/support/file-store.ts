/** A device's file store in memory. In place of a URI, `saveFile` takes the bytes. */
export function createTestFileStore() {
  const bytesById = new Map();

  return {
    bytesById,
    saveFile: async (id, bytes) => void bytesById.set(id, bytes),
    deleteFile: async (id) => void bytesById.delete(id),
    destroy: async () => bytesById.clear(),

    async uploadPart(id, { url, start, end, signal, onProgress }) {
      const body = bytesById.get(id)?.subarray(start, end);
      if (!body) return undefined;

      const response = await fetch(url, { method: 'PUT', body, signal });
      onProgress(body.length);
      return { status: response.status, body: await response.text() };
    },
  };
}
