import { Directory, File, Paths } from 'expo-file-system';

import { deviceFiles } from '@/infrastructure/device-files';

const textFile = { name: 'backup.json', mimeType: 'application/json', content: '"Łódź"' };
const directory = new Directory(Paths.document, 'picked');

beforeEach(() => {
  directory.create();
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);
});

afterEach(() => directory.delete());

it('writes the file into the picked directory', async () => {
  expect(await deviceFiles.saveFile?.(textFile)).toBe(true);
  expect(await new File(directory, 'backup.json').text()).toBe('"Łódź"');
});

it('resolves to false when the directory picker is cancelled', async () => {
  const error = Object.assign(new Error('Cancelled'), { code: 'ERR_PICKER_CANCELLED' });
  jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(error);

  expect(await deviceFiles.saveFile?.(textFile)).toBe(false);
});

it('rejects and leaves no partial file when the write fails', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('No space left on device');
  });

  await expect(deviceFiles.saveFile?.(textFile)).rejects.toThrow('No space left on device');
  expect(directory.list()).toEqual([]);
});
