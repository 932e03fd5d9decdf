import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { nativeFileExchange } from './nativeFileExchange';

const mockFiles = new Map<string, string>();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class MockDirectory {
    uri: string;
    constructor(...segments: string[]) {
      this.uri = segments.join('/');
    }
    listUris() {
      return [...mockFiles.keys()].filter((uri) => uri.startsWith(this.uri));
    }
    get exists() {
      return this.listUris().length > 0;
    }
    delete() {
      if (!this.exists) throw new Error(`${this.uri} does not exist.`);
      this.listUris().forEach((uri) => mockFiles.delete(uri));
    }
  }
  class MockFile extends MockDirectory {
    static pickFileAsync = jest.fn();
    get size() {
      return mockFiles.get(this.uri)?.length ?? null;
    }
    create(options?: { intermediates?: boolean }) {
      if (!options?.intermediates) throw new Error('The parent directory does not exist.');
      if (this.exists) throw new Error(`${this.uri} already exists.`);
    }
    write(text: string) {
      mockFiles.set(this.uri, text);
    }
    async bytes() {
      return new TextEncoder().encode(mockFiles.get(this.uri));
    }
  }
  return { Directory: MockDirectory, File: MockFile, Paths: { cache: 'file:///cache' } };
});

const SHARED_URI = 'file:///cache/shared/backup.json';
const PICKED_URI =
  Platform.OS === 'ios' ? 'file:///tmp/Inbox/a.json' : 'content://files/document/7';
const pickFileAsync = File.pickFileAsync as jest.Mock;

function mockPickedFile(text: string) {
  mockFiles.set(PICKED_URI, text);
  pickFileAsync.mockResolvedValue({ canceled: false, result: new File(PICKED_URI) });
}

beforeEach(() => {
  mockFiles.clear();
  jest.resetAllMocks();
});

test('saveFile shares a cache file as JSON', async () => {
  await nativeFileExchange.saveFile('backup.json', '{}');

  expect(jest.mocked(shareAsync).mock.calls).toEqual([
    [SHARED_URI, { mimeType: 'application/json' }],
  ]);
});

test('saveFile writes the text before it opens the share sheet', async () => {
  let sharedText: string | undefined;
  jest.mocked(shareAsync).mockImplementation(async (uri) => {
    sharedText = mockFiles.get(uri);
  });

  await nativeFileExchange.saveFile('backup.json', '{"tasks":[]}');

  expect(sharedText).toBe('{"tasks":[]}');
});

test('saveFile keeps only its latest copy', async () => {
  await nativeFileExchange.saveFile('older.json', '{}');
  await nativeFileExchange.saveFile('backup.json', '{}');

  expect([...mockFiles.keys()]).toEqual([SHARED_URI]);
});

test('saveFile rejects and deletes the copy if sharing fails', async () => {
  jest.mocked(shareAsync).mockRejectedValue(new Error('Sharing failed.'));

  await expect(nativeFileExchange.saveFile('backup.json', '{}')).rejects.toThrow('Sharing failed.');
  expect(mockFiles.size).toBe(0);
});

test('deleteSharedCopy keeps other cache files', async () => {
  mockFiles.set('file:///cache/widget.png', '');
  await nativeFileExchange.saveFile('backup.json', '{}');

  nativeFileExchange.deleteSharedCopy();

  expect([...mockFiles.keys()]).toEqual(['file:///cache/widget.png']);
});

test('pickFile offers files of every type', async () => {
  mockPickedFile('{}');

  await nativeFileExchange.pickFile();

  expect(pickFileAsync.mock.calls).toEqual([[{ mimeTypes: ['*/*'] }]]);
});

test('pickFile resolves to null if the user cancels', async () => {
  pickFileAsync.mockResolvedValue({ canceled: true, result: null });

  expect(await nativeFileExchange.pickFile()).toBeNull();
});

test('a picked file has its size and bytes', async () => {
  mockPickedFile('{}');

  const file = await nativeFileExchange.pickFile();

  expect(file?.sizeBytes).toBe(2);
  expect(await file?.readBytes()).toEqual(new TextEncoder().encode('{}'));
});

test('a picked file of unknown size has size 0', async () => {
  pickFileAsync.mockResolvedValue({ canceled: false, result: new File(PICKED_URI) });

  expect((await nativeFileExchange.pickFile())?.sizeBytes).toBe(0);
});

test('release deletes the copy on iOS and keeps the original on Android', async () => {
  mockPickedFile('{}');
  const file = await nativeFileExchange.pickFile();

  file?.release();

  expect(mockFiles.has(PICKED_URI)).toBe(Platform.OS === 'android');
});
