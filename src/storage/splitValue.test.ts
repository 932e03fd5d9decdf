import { randomUUID } from 'node:crypto';

import { REGIONAL_SETTINGS } from '../../test/factories/plannerFactories';
import { createFakeKeyValueStore } from '../../test/fakes/fakeKeyValueStore';
import { readJson, writeJson } from './splitValue';

async function storeText(text: string) {
  const keyValueStore = createFakeKeyValueStore();
  const context = { keyValueStore, createId: randomUUID, regionalSettings: REGIONAL_SETTINGS };
  const partKeys = await writeJson(context, 'key', { text });
  return { keyValueStore, partKeys };
}

test('a value of up to 1 MB takes one key', async () => {
  const { keyValueStore } = await storeText('a'.repeat(999_980));

  expect([...keyValueStore.values.keys()]).toEqual(['key']);
});

test('the size limit counts bytes, not characters', async () => {
  const { keyValueStore } = await storeText('€'.repeat(900_000));

  const sizes = [...keyValueStore.values.values()].map((value) => Buffer.byteLength(value));
  expect(Math.max(...sizes)).toBeLessThanOrEqual(1_000_000);
});

test.each(['', 'a'])('a split never separates a surrogate pair (prefix %j)', async (prefix) => {
  const text = prefix + '🏃'.repeat(300_000);
  const { keyValueStore } = await storeText(text);

  const json = (await readJson(keyValueStore, 'key')) as { text: string };

  expect(json.text === text).toBe(true);
});

test('a missing part rejects the read', async () => {
  const { keyValueStore, partKeys } = await storeText('a'.repeat(1_100_000));
  keyValueStore.values.delete(partKeys[1]);

  await expect(readJson(keyValueStore, 'key')).rejects.toMatchObject({ code: 'missingValue' });
});

test.each([
  ['a short value', 'a'],
  ['a list of part keys', 'a'.repeat(1_100_000)],
])('%s is padded past the 1024 characters that iOS stores inline', async (_name, text) => {
  const { keyValueStore } = await storeText(text);

  expect(keyValueStore.values.get('key')).toHaveLength(1025);
});
