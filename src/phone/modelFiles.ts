import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { ModelFiles } from '@/services/modelFiles';

const folder = () => new Directory(Paths.document, 'models');
const fileNamed = (name: string) => new File(folder(), name);

export const modelFiles: ModelFiles = {
  freeBytes: () => Paths.availableDiskSpace,
  uri: (name) => fileNamed(name).uri,

  size(name) {
    const file = fileNamed(name);
    return file.exists ? file.size : 0;
  },

  async download(name, { url, firstByte, lastByte, signal, onProgress }) {
    folder().create({ idempotent: true });
    await File.downloadFileAsync(url, fileNamed(name), {
      headers: { Range: `bytes=${firstByte}-${lastByte}`, 'Accept-Encoding': 'identity' },
      idempotent: true,
      signal,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
  },

  async append(from, to) {
    const bytes = await fileNamed(from).bytes();
    const file = fileNamed(to);
    if (!file.exists) file.create();
    // On iOS, File.write appends with a call that raises a native exception when the disk is full.
    const handle = file.open(FileMode.Append);
    try {
      handle.writeBytes(bytes);
    } finally {
      handle.close();
    }
  },

  move: (from, to) => fileNamed(from).move(fileNamed(to), { overwrite: true }),

  remove(name) {
    const file = fileNamed(name);
    if (file.exists) file.delete();
  },
};
