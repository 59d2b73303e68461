import { File, Paths } from 'expo-file-system';

import { exportFile, nativeFileDirectory } from './nativeFileDirectory';

function createPickedFile() {
  const file = new File(Paths.cache, 'ImagePicker', 'picked.jpg');
  file.create({ intermediates: true });
  file.write(Uint8Array.of(1, 2, 3));
  return file;
}

beforeEach(() => nativeFileDirectory.openDirectory());
afterEach(() => nativeFileDirectory.deleteAllFiles());

it('reads a range across appended chunks', async () => {
  await nativeFileDirectory.appendBytes('download', Uint8Array.of(1, 2));
  await nativeFileDirectory.appendBytes('download', Uint8Array.of(3, 4));

  expect(await nativeFileDirectory.readBytes('download', 1, 2)).toEqual(Uint8Array.of(2, 3));
});

it('reports size 0 for a missing file', () => {
  expect(nativeFileDirectory.getFileSize('missing')).toBe(0);
});

it('ignores the deletion of a missing file', async () => {
  await expect(nativeFileDirectory.deleteFile('missing')).resolves.toBeUndefined();
});

it('moves a picked file into the directory', async () => {
  await nativeFileDirectory.moveFile(createPickedFile().uri, 'photo.jpg');

  expect(nativeFileDirectory.getFileSize('photo.jpg')).toBe(3);
});

it.each(['openDirectory', 'deleteAllFiles'] as const)("deletes the pickers' copies in %s", async (functionName) => {
  const pickedFile = createPickedFile();

  await nativeFileDirectory[functionName]();

  expect(pickedFile.exists).toBe(false);
});

describe('an exported copy', () => {
  async function exportStoredFile(name: string) {
    await nativeFileDirectory.appendBytes(name, Uint8Array.of(1));
    const uri = nativeFileDirectory.getUri(name);
    return exportFile({ uri, fileName: 'report.pdf', mimeType: 'application/pdf', sizeBytes: 1 });
  }

  it('is deleted with its stored file', async () => {
    const copy = await exportStoredFile('first');

    await nativeFileDirectory.deleteFile('first');

    expect(copy.exists).toBe(false);
  });

  it('survives the deletion of another file', async () => {
    const copy = await exportStoredFile('first');

    await nativeFileDirectory.deleteFile('second');

    expect(copy.exists).toBe(true);
  });

  it('is deleted by the next export', async () => {
    const copy = await exportStoredFile('first');

    await exportStoredFile('second');

    expect(copy.exists).toBe(false);
  });
});
