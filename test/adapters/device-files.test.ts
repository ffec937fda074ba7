import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { deviceFiles } from '@/infrastructure/device-files';

// expo-file-system runs on the in-memory native module that it ships for Jest.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('@/infrastructure/logging');

const textFile = { name: 'backup.json', mimeType: 'application/json', content: '"Łódź"' };

/** Makes the picker return a cached copy without a size, as some Android providers do. */
function preparePick() {
  const copy = new File(Paths.cache, 'DocumentPicker', 'copy.json');
  copy.create({ intermediates: true, overwrite: true });
  copy.write('{}');
  const assets = [{ uri: copy.uri, name: 'backup.json', lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  return copy;
}

function getSharedFile() {
  return new File(jest.mocked(shareAsync).mock.lastCall?.[0] ?? '');
}

describe('pickFile', () => {
  it('resolves to null after a cancel', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await deviceFiles.pickFile()).toBeNull();
  });

  it('filters by no MIME type', async () => {
    preparePick();

    await deviceFiles.pickFile();

    expect(getDocumentAsync).toHaveBeenLastCalledWith(expect.objectContaining({ type: '*/*' }));
  });

  it('gives the original name, and the size and bytes of the copy', async () => {
    preparePick();

    const file = await deviceFiles.pickFile();

    expect(file).toMatchObject({ name: 'backup.json', sizeBytes: 2 });
    expect(new TextDecoder().decode(await file?.readBytes())).toBe('{}');
  });

  it('deletes the copy on discard, and does not throw when it is already gone', async () => {
    const copy = preparePick();
    const file = await deviceFiles.pickFile();

    file?.discard();
    file?.discard();

    expect(copy.exists).toBe(false);
  });
});

describe('shareFile', () => {
  it('shares a cached file with the given name, type and content', async () => {
    await deviceFiles.shareFile(textFile);

    const expectedFile = new File(Paths.cache, 'exports', 'backup.json');
    expect(shareAsync).toHaveBeenLastCalledWith(
      expectedFile.uri,
      expect.objectContaining({ mimeType: 'application/json' }),
    );
    expect(await expectedFile.text()).toBe('"Łódź"');
  });

  it('overwrites an earlier file of the same name', async () => {
    await deviceFiles.shareFile(textFile);

    await deviceFiles.shareFile({ ...textFile, content: '2' });

    expect(await getSharedFile().text()).toBe('2');
  });
});

it('clears shared and picked copies from the cache, and no other file', async () => {
  const otherFile = new File(Paths.cache, 'font.ttf');
  otherFile.create();
  const copy = preparePick();
  await deviceFiles.shareFile(textFile);

  await deviceFiles.clearCache();

  expect([getSharedFile().exists, copy.exists, otherFile.exists]).toEqual([false, false, true]);
});

it('has a directory picker on Android only', () => {
  expect(deviceFiles.saveFile !== null).toBe(Platform.OS === 'android');
});
