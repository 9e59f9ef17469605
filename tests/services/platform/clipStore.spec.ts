import { createClipStore } from '~/services/platform/clipStore';
import { files, resetFileSystem } from './support/expoFileSystemMock';

jest.mock('expo-file-system', () => jest.requireActual('./support/expoFileSystemMock'));

const BYTES = Uint8Array.of(1, 2, 3);

beforeEach(resetFileSystem);

it('lists no clips before the directory exists', () => {
  expect(createClipStore().listClips()).toEqual([]);
});

it('writes a clip at its URI', () => {
  const clipStore = createClipStore();

  clipStore.writeClip('snore.wav', BYTES);

  expect(files.get(clipStore.getClipUri('snore.wav'))).toEqual(BYTES);
});

it('deletes only the named clip', () => {
  const clipStore = createClipStore();
  clipStore.writeClip('snore.wav', BYTES);
  clipStore.writeClip('talk.wav', BYTES);

  clipStore.deleteClip('snore.wav');

  expect(clipStore.listClips()).toEqual(['talk.wav']);
});

it('ignores the deletion of a missing clip', () => {
  expect(() => createClipStore().deleteClip('missing.wav')).not.toThrow();
});
