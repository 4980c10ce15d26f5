import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { PhotoFiles } from '@/services/photoFiles';

const gallery = () => new Directory(Paths.document, 'photos');
// Where expo-camera writes, on both platforms.
const temporaryStills = () => new Directory(Paths.cache, 'Camera');

function deleteIfThere(entry: File | Directory) {
  if (entry.exists) entry.delete();
}

export const photoFiles: PhotoFiles = {
  uriOf: (fileName) => new File(gallery(), fileName).uri,
  read: async (uri) => new File(uri).bytes(),
  share: (uri) => shareAsync(uri, { mimeType: 'image/jpeg' }),
  remove: async (uri) => deleteIfThere(new File(uri)),

  async keep(temporaryUri, fileName) {
    gallery().create({ idempotent: true });
    await new File(temporaryUri).move(new File(gallery(), fileName));
  },

  async removeAll() {
    deleteIfThere(gallery());
    deleteIfThere(temporaryStills());
  },
};
