import { createWriteStream, rmSync, statSync } from 'node:fs';
import { appendFile, readFile, rename } from 'node:fs/promises';
import { get, type IncomingMessage } from 'node:http';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { ModelFiles } from '@/services/modelFiles';

/** Real files and real HTTP. Like expo-file-system, it saves any 2xx response as it comes. */
export function createDiskFiles(folder: string): ModelFiles {
  const path = (name: string) => join(folder, name);
  return {
    freeBytes: () => Infinity,
    uri: path,
    size: (name) => statSync(path(name), { throwIfNoEntry: false })?.size ?? 0,

    async download(name, { url, firstByte, lastByte, signal, onProgress }) {
      const headers = { Range: `bytes=${firstByte}-${lastByte}` };
      const response = await new Promise<IncomingMessage>((resolve, reject) => {
        get(url, { headers, signal, agent: false }, resolve).on('error', reject);
      });
      if (Number(response.statusCode) >= 300) throw new Error(`Status ${response.statusCode}`);
      let received = 0;
      response.on('data', (chunk: Buffer) => onProgress((received += chunk.length)));
      await pipeline(response, createWriteStream(path(name)));
    },

    append: async (from, to) => appendFile(path(to), await readFile(path(from))),
    move: (from, to) => rename(path(from), path(to)),
    remove: (name) => rmSync(path(name), { force: true }),
  };
}
