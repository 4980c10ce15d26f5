import type { AudioStatus } from 'expo-audio';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { MINUTE_MS } from '@/lib/time';
import { loudspeaker } from '@/phone/loudspeaker';

const createAudioPlayer = vi.hoisted(() => vi.fn());

vi.mock('expo-audio', () => ({ createAudioPlayer }));

let report: (status: Partial<AudioStatus>) => void;

const player = {
  muted: false,
  play: vi.fn(),
  pause: vi.fn(),
  seekTo: vi.fn(),
  remove: vi.fn(),
  release: vi.fn(),
  addListener(_: string, listener: typeof report) {
    report = listener;
    return { remove() {} };
  },
};

beforeEach(() => {
  vi.useFakeTimers();
  vi.resetAllMocks();
  player.muted = false;
  createAudioPlayer.mockReturnValue(player);
});

afterEach(async () => {
  await vi.runAllTimersAsync();
  vi.useRealTimers();
});

test('a repeated effect uses one player, which is released when the game goes quiet', async () => {
  for (let bounce = 0; bounce < 10; bounce++) {
    loudspeaker.play('bounce');
    report({ didJustFinish: true });
    await vi.advanceTimersByTimeAsync(200);
  }
  expect(createAudioPlayer).toHaveBeenCalledOnce();
  await vi.advanceTimersByTimeAsync(MINUTE_MS);
  expect(player.release).toHaveBeenCalledOnce();
});

test('stopping a sound that has ended leaves its next playing alone', async () => {
  const first = loudspeaker.play('cat');
  report({ didJustFinish: true });
  await vi.advanceTimersByTimeAsync(0);
  loudspeaker.play('cat');
  first.stop();
  await vi.advanceTimersByTimeAsync(0);
  expect(player.muted).toBe(false);
});

test('a loop plays until it is stopped', async () => {
  const music = loudspeaker.play('music-cosy', { loop: true });
  await vi.advanceTimersByTimeAsync(MINUTE_MS);
  expect(player.muted).toBe(false);
  music.stop();
  await music.finished;
  expect(player.muted).toBe(true);
});

test('a long clip is not cut while it reports progress', async () => {
  loudspeaker.play('chime');
  for (let update = 0; update < 60; update++) {
    report({ playing: true });
    await vi.advanceTimersByTimeAsync(500);
  }
  expect(player.muted).toBe(false);
});

test('a clip that the system pauses for good still finishes', async () => {
  const { finished } = loudspeaker.play('cow');
  report({ playing: false });
  await vi.advanceTimersByTimeAsync(MINUTE_MS);
  await finished;
  expect(player.release).toHaveBeenCalledOnce();
});

test('a sound that the phone refuses to play finishes at once', async () => {
  player.play.mockImplementation(() => {
    throw new Error('In a call');
  });
  await expect(loudspeaker.play('chime', { loop: true }).finished).resolves.toBeUndefined();
});
