import { Directory, File, Paths } from 'expo-file-system';
import type { ClipStore } from '~/services/storage/types';

export function createClipStore(): ClipStore {
  const directory = new Directory(Paths.document, 'clips');
  return {
    writeClip(fileName, bytes) {
      directory.create({ idempotent: true });
      new File(directory, fileName).write(bytes);
    },
    deleteClip(fileName) {
      const file = new File(directory, fileName);
      if (file.exists) file.delete();
    },
    listClips: () => (directory.exists ? directory.list().map((entry) => entry.name) : []),
    getClipUri: (fileName) => new File(directory, fileName).uri,
  };
}
