import { z } from 'zod';
import type { Saved } from '@/lib/saved';
import type { PhotoFiles } from '@/services/photoFiles';

export const photoSchema = z.object({
  id: z.string(),
  fileName: z.string(),
  takenAt: z.iso.datetime(),
});

type Photo = z.infer<typeof photoSchema>;

export function createGallery(store: Saved<Photo[]>, files: PhotoFiles, newId: () => string) {
  const uriOf = (photo: Photo) => files.uriOf(photo.fileName);

  return {
    uriOf,

    /** Leaves either a record with its file, or neither. */
    async keep(temporaryUri: string): Promise<Photo> {
      const id = newId();
      const photo = { id, fileName: `${id}.jpg`, takenAt: new Date().toISOString() };
      try {
        await files.keep(temporaryUri, photo.fileName);
        await store.save((photos) => [...photos, photo]);
        return photo;
      } catch (error) {
        await Promise.all([files.remove(temporaryUri), files.remove(uriOf(photo))]);
        throw error;
      }
    },

    async remove(photo: Photo) {
      await files.remove(uriOf(photo));
      await store.save((photos) => photos.filter(({ id }) => id !== photo.id));
    },
  };
}

export type Gallery = ReturnType<typeof createGallery>;
