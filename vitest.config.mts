import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const folder = (path: string) => fileURLToPath(new URL(path, import.meta.url));

// A zone with daylight saving, so that the tests of clock changes mean something.
process.env.TZ = 'Europe/Oslo';

export default defineConfig({
  resolve: { alias: { '@': folder('src'), '@assets': folder('assets') } },
  test: { include: ['test/unit/**/*.test.ts'], testTimeout: 30_000 },
});
