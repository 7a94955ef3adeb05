import { randomBytes, randomUUID } from 'node:crypto';
import { buffer, text } from 'node:stream/consumers';

import { PART_BYTES } from '@atrium/server/platform/blobs/keys';
import { beforeEach, expect, test } from 'vitest';

/** What every adapter of the `BlobStore` port must do. */
export function testBlobStoreContract(store) {
  let key;

  const putText = (objectKey, content) => store.putObject(objectKey, [Buffer.from(content)]);
  const readText = async (range) => text(await store.findObject(key, range));
  const hasBytes = async (expectedBytes) => expectedBytes.equals(await buffer(await store.findObject(key)));

  async function putParts() {
    const parts = [randomBytes(PART_BYTES), randomBytes(10)];
    const partKeys = parts.map((_part, index) => `${key}.part${index}`);
    await Promise.all(parts.map((part, index) => store.putObject(partKeys[index], [part])));
    return { parts, partKeys };
  }

  beforeEach(() => {
    key = `workspace/attachment/${randomUUID()}/1`;
  });

  test.each([0, 1, PART_BYTES, 3 * PART_BYTES])(
    'an object of %i bytes reads back unchanged',
    async (size) => {
      const bytes = randomBytes(size);

      await store.putObject(key, [bytes.subarray(0, 1000), bytes.subarray(1000)]);

      expect(await hasBytes(bytes)).toBe(true);
    },
  );

  test('a source without chunks gives an empty object', async () => {
    await store.putObject(key, []);

    expect(await readText()).toBe('');
  });

  test('a missing object is undefined', async () => {
    expect(await store.findObject(key)).toBeUndefined();
  });

  test('a range excludes its end', async () => {
    await putText(key, '0123456789');

    expect(await readText({ start: 2, end: 5 })).toBe('234');
  });

  test.each([10, 3 * PART_BYTES])('a second write of %i bytes leaves the first object', async (size) => {
    await putText(key, 'first');

    await store.putObject(key, [Buffer.alloc(size)]);

    expect(await hasBytes(Buffer.from('first'))).toBe(true);
  });

  test.each([10, 3 * PART_BYTES])('a source that fails after %i bytes leaves no object', async (size) => {
    const error = new Error('The connection closed');
    async function* readFailingSource() {
      yield Buffer.alloc(size);
      throw error;
    }

    await expect(store.putObject(key, readFailingSource())).rejects.toBe(error);

    expect(await store.findObject(key)).toBeUndefined();
  });

  test('parts are concatenated in order', async () => {
    const { parts, partKeys } = await putParts();

    await store.concatenateObjects(key, partKeys);

    expect(await hasBytes(Buffer.concat(parts))).toBe(true);
  });

  test('a concatenation leaves an existing object', async () => {
    const { partKeys } = await putParts();
    await putText(key, 'first');

    await store.concatenateObjects(key, partKeys);

    expect(await hasBytes(Buffer.from('first'))).toBe(true);
  });

  test('a concatenation with a missing part leaves no object', async () => {
    const { partKeys } = await putParts();
    await store.deleteObjects(partKeys.slice(1));

    await expect(store.concatenateObjects(key, partKeys)).rejects.toThrow(Error);

    expect(await store.findObject(key)).toBeUndefined();
  });

  test('a deletion of over 1,000 keys ignores the missing ones', async () => {
    await putText(key, 'content');
    const missingKeys = Array.from({ length: 1000 }, (_item, index) => `${key}.part${index}`);

    await store.deleteObjects([...missingKeys, key]);

    expect(await store.findObject(key)).toBeUndefined();
  });

  test('a deletion leaves the objects with other keys', async () => {
    await putText(key, 'content');
    await putText(`${key}.part0`, 'part');

    await store.deleteObjects([`${key}.part0`]);

    expect(await readText()).toBe('content');
  });
}
