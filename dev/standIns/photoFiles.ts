import type { PhotoFiles } from '@/services/photoFiles';

const PORTRAIT = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="800" viewBox="0 0 60 80">
  <rect width="60" height="80" fill="#7cc7f2"/><circle cx="50" cy="10" r="6" fill="#f6cd5b"/>
  <ellipse cx="30" cy="80" rx="24" ry="27" fill="#6fbf5a"/><circle cx="30" cy="36" r="15" fill="#f3efdf"/>
  <path d="M24 33v2M36 33v2M24 41q6 6 12 0" fill="none" stroke="#17210c" stroke-width="2" stroke-linecap="round"/>
</svg>`;

export const SAMPLE_PHOTO = `data:image/svg+xml;base64,${btoa(PORTRAIT)}`;

/** A folder in which every photo is the same drawing, told apart by the end of its address. */
export function createPhotoFilesStandIn() {
  const onDisk = new Set<string>();
  const shared: string[] = [];
  const uriOf = (fileName: string) => `${SAMPLE_PHOTO}#${fileName}`;

  const files: PhotoFiles = {
    uriOf,
    async keep(temporaryUri, fileName) {
      onDisk.delete(temporaryUri);
      onDisk.add(uriOf(fileName));
    },
    read: async (uri) => new TextEncoder().encode(uri),
    share: async (uri) => void shared.push(uri),
    remove: async (uri) => void onDisk.delete(uri),
    removeAll: async () => onDisk.clear(),
  };

  async function shutter() {
    const uri = uriOf(`still-${Date.now()}.jpg`);
    onDisk.add(uri);
    return uri;
  }

  return { ...files, onDisk, shared, shutter };
}
