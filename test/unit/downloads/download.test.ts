import { randomBytes } from 'node:crypto';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { createDownload, type Download } from '@/downloads/download';
import { MODELS } from '@/downloads/models';
import { PIECE_BYTES, STALL_MS } from '@/downloads/pieces';
import { createModelFilesStandIn } from '../../../dev/standIns/modelFiles';
import { createDiskFiles } from './diskFiles';
import { type Answer, startModelServer } from './modelServer';

const CONTENT = randomBytes(2.5 * PIECE_BYTES);

async function setUp() {
  const folder = mkdtempSync(join(tmpdir(), 'pistachio-'));
  const server = await startModelServer(CONTENT);
  onTestFinished(() => {
    server.stop();
    rmSync(folder, { recursive: true });
  });
  const files = createDiskFiles(folder);
  const model = { url: server.url, fileName: 'model.bin', bytes: CONTENT.length };
  return { folder, server, files, model, download: createDownload(model, files) };
}

function expectWhole(download: Download) {
  expect(download.store.getState()).toEqual({ state: 'ready', progress: 1 });
  expect(readFileSync(download.uri() ?? '').equals(CONTENT)).toBe(true);
}

function passing(share: number, download: Download): Promise<void> {
  return new Promise((resolve) => {
    download.store.subscribe(({ progress }) => progress > share && resolve());
  });
}

afterEach(() => vi.useRealTimers());

describe('a download from a real server', () => {
  it('fetches each byte once, however often it is started', async () => {
    const { download, server, folder } = await setUp();
    await Promise.all([download.start(), download.start()]);
    await download.start();
    expectWhole(download);
    expect(server.askedFrom).toEqual([0, PIECE_BYTES, 2 * PIECE_BYTES]);
    expect(readdirSync(folder)).toEqual(['model.bin']);
  });

  it('shows progress that only rises', async () => {
    const { download } = await setUp();
    const shown: number[] = [];
    download.store.subscribe(({ progress }) => shown.push(progress));
    await download.start();
    expect(shown.length).toBeGreaterThan(10);
    expect(shown).toEqual([...shown].sort((a, b) => a - b));
  });

  it.each<Answer>(['drops the connection', 'sends too little', 'sends a sign-in page', 'refuses'])(
    'fails when the server %s, and then fetches only the missing bytes',
    async (answer) => {
      const { download, server } = await setUp();
      server.plan.push('sends the range', 'sends the range', answer);
      await download.start();
      expect(download.store.getState()).toEqual({
        state: 'failed',
        progress: 0.8,
        problem: 'interrupted',
      });
      expect(download.uri()).toBeUndefined();

      await download.start();
      expectWhole(download);
      expect(server.askedFrom.slice(3)).toEqual([2 * PIECE_BYTES]);
    },
  );

  it('takes the whole file from a server that ignores the range half way', async () => {
    const { download, server } = await setUp();
    server.plan.push('sends the range', 'ignores the range');
    await download.start();
    expectWhole(download);
    expect(server.askedFrom).toHaveLength(2);
  });

  it('never reads the whole file into memory when the range is ignored', async () => {
    const { download, server, files } = await setUp();
    const append = vi.spyOn(files, 'append');
    server.plan.push('ignores the range');
    await download.start();
    expectWhole(download);
    expect(append).not.toHaveBeenCalled();
  });

  it("is never ready when the server's file is longer than the model", async () => {
    const { model, files } = await setUp();
    const download = createDownload({ ...model, bytes: model.bytes - 1 }, files);
    await download.start();
    expect(download.store.getState().state).toBe('failed');
  });

  it('gives up on a connection that stalls', async () => {
    const { download, server } = await setUp();
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    server.plan.push('stalls');
    const ended = download.start();
    await passing(0, download);
    vi.advanceTimersByTime(STALL_MS);
    await ended;
    expect(download.store.getState()).toMatchObject({ state: 'failed', problem: 'interrupted' });
  });

  it('keeps its bytes when cancelled', async () => {
    const { download, server } = await setUp();
    server.plan.push('sends the range', 'stalls');
    const ended = download.start();
    await passing(0.4, download);
    download.cancel();
    await ended;
    expect(download.store.getState()).toEqual({ state: 'none', progress: 0.4 });
  });

  it('can be resumed straight after a cancel', async () => {
    const { download } = await setUp();
    download.start();
    await passing(0.5, download);
    download.cancel();
    await download.start();
    expectWhole(download);
  });

  it('leaves nothing behind when removed half way', async () => {
    const { download, folder } = await setUp();
    download.start();
    await passing(0.5, download);
    await download.remove();
    expect(download.store.getState()).toEqual({ state: 'none', progress: 0 });
    expect(readdirSync(folder)).toEqual([]);
  });

  it('asks for nothing when the model would not fit', async () => {
    const { model, files, server } = await setUp();
    const download = createDownload(model, { ...files, freeBytes: () => model.bytes - 1 });
    await download.start();
    expect(download.store.getState()).toEqual({ state: 'failed', progress: 0, problem: 'noSpace' });
    expect(server.askedFrom).toEqual([]);
  });
});

describe('after the app was closed', () => {
  it('waits to be started, and goes on from the last byte on disk', async () => {
    const { model, files, server } = await setUp();
    writeFileSync(files.uri(model.fileName), CONTENT.subarray(0, model.bytes / 2));
    const download = createDownload(model, files);
    expect(download.store.getState()).toEqual({ state: 'none', progress: 0.5 });
    await download.start();
    expectWhole(download);
    expect(server.askedFrom[0]).toBe(model.bytes / 2);
  });

  it('is ready at once when the file is whole', async () => {
    const { model, files } = await setUp();
    writeFileSync(files.uri(model.fileName), CONTENT);
    expectWhole(createDownload(model, files));
  });

  it('starts afresh when the file on disk is too long', async () => {
    const { model, files } = await setUp();
    writeFileSync(files.uri(model.fileName), Buffer.alloc(model.bytes + 1));
    const download = createDownload(model, files);
    expect(download.store.getState()).toEqual({ state: 'none', progress: 0 });
    await download.start();
    expectWhole(download);
  });

  it('needs room only for the bytes that are missing', async () => {
    vi.useFakeTimers();
    const files = createModelFilesStandIn();
    const before = createDownload(MODELS.brain, files);
    passing(0.9, before).then(before.cancel);
    await Promise.all([before.start(), vi.runAllTimersAsync()]);

    files.controls.setState({ freeBytes: MODELS.brain.bytes / 4 });
    const after = createDownload(MODELS.brain, files);
    expect(after.store.getState().state).toBe('none');
    await Promise.all([after.start(), vi.runAllTimersAsync()]);
    expect(after.store.getState().state).toBe('ready');
  });
});
