import { expect, onTestFinished, test } from 'vitest';
import { createArcade } from '@/companion/arcade';
import { bricks } from '@/games/bricks';
import { openDesk, pass } from '../desk';

const COUNTDOWN_MS = 2500;
const AHEAD = { x: 0, y: 0, yaw: 0 };

async function openArcade() {
  const desk = await openDesk();
  const arcade = createArcade(desk, bricks);
  const leave = arcade.start();
  onTestFinished(leave);
  const phase = () => arcade.status.getState().phase;

  async function play(control) {
    await arcade.play(control);
    await pass(COUNTDOWN_MS);
  }

  async function lose() {
    desk.phone.faceTracker.show({ ...AHEAD, yaw: 20 });
    while (phase() === 'playing') await pass(100);
  }

  return { ...desk, arcade, game: arcade.game.getState, phase, play, lose, leave };
}

async function openPlaying() {
  const desk = await openArcade();
  await desk.play();
  return desk;
}

test('the camera is on only between the ready and game-over screens', async () => {
  const { phone, play, lose } = await openArcade();
  expect(phone.faceTracker.isWatching()).toBe(false);
  await play();
  expect(phone.faceTracker.isWatching()).toBe(true);
  await lose();
  expect(phone.faceTracker.isWatching()).toBe(false);
});

test('the head steers from where it was held in the countdown', async () => {
  const { phone, play, game } = await openArcade();
  phone.faceTracker.show({ ...AHEAD, yaw: 15 });
  await play();
  phone.faceTracker.show({ ...AHEAD, yaw: 5 });
  await pass(800);
  expect(game().playerX).toBeCloseTo(80, 0);
});

test('a few dropped frames do not pause the game', async () => {
  const { phone, phase } = await openPlaying();
  phone.faceTracker.show(undefined);
  await pass(300);
  phone.faceTracker.show(AHEAD);
  await pass(500);
  expect(phase()).toBe('playing');
});

test('the game waits while the face is lost, and counts in when it is back', async () => {
  const { phone, phase, game } = await openPlaying();
  phone.faceTracker.show(undefined);
  await pass(700);
  const held = game();
  await pass(5000);
  phone.faceTracker.show(AHEAD);
  await pass(200);
  expect(phase()).toBe('countdown');
  expect(game()).toBe(held);
});

test('the camera goes off when nobody comes back', async () => {
  const { phone, phase } = await openPlaying();
  phone.faceTracker.show(undefined);
  await pass(31_000);
  expect(phase()).toBe('paused');
  expect(phone.faceTracker.isWatching()).toBe(false);
});

test('without the camera it asks, and then plays by dragging', async () => {
  const { phone, phase, play, arcade, game } = await openArcade();
  phone.permissions.controls.setState({ camera: false });
  await play();
  expect(phone.permissions.shown).toContain('camera');
  expect(phase()).toBe('noCamera');

  await play('drag');
  arcade.aimAt(100);
  await pass(800);
  expect(game().playerX).toBeCloseTo(100, 0);
  expect(phone.faceTracker.isWatching()).toBe(false);
});

test('a ringing timer pauses the game, and "stop" is then for the timer', async () => {
  const { ask, answer, play, phase, phone } = await openArcade();
  await ask('set a timer for 8 seconds');
  await play();
  expect(phase()).toBe('playing');
  await pass(8000);
  expect(phase()).toBe('paused');
  await answer('stop');
  expect(phone.loudspeaker.playing()).not.toContain('chime');
});

test('waking the character pauses the game', async () => {
  const { utter, phase } = await openPlaying();
  await utter('Hey Pistachio');
  expect(phase()).toBe('paused');
});

test('"pause" and "go on" need no wake phrase', async () => {
  const { answer, phase } = await openPlaying();
  await answer('Pause!');
  expect(phase()).toBe('paused');
  await answer('OK, go on');
  expect(phase()).toBe('countdown');
});

test('"play again" starts afresh, with the new best to beat', async () => {
  const { answer, reply, lose, game, arcade } = await openPlaying();
  await lose();
  const { score } = game();
  await reply();
  await answer('play again');
  expect(game()).toMatchObject({ score: 0, lives: 3 });
  expect(arcade.status.getState()).toMatchObject({ phase: 'countdown', toBeat: score });
});

test('a lost life is heard and felt', async () => {
  const { lose, phone } = await openPlaying();
  await lose();
  expect(phone.loudspeaker.played).toContain('hit');
  expect(phone.device.buzzes).toContain('thud');
});

test('a finished game gives 2 bond points, once', async () => {
  const { lose, leave, stores } = await openPlaying();
  await lose();
  await pass(5000);
  leave();
  expect(stores.bond.getState().points).toBe(2);
});

test('a new best is celebrated', async () => {
  const { lose, phone, spoken, game } = await openPlaying();
  await lose();
  expect(spoken().at(-1)).toMatch(new RegExp(`^${game().score} points.*best`));
  expect(phone.loudspeaker.played.at(-1)).toBe('fanfare');
});

test('a lower score leaves the best alone', async () => {
  const { play, lose, phone, stores } = await openArcade();
  const bests = { bricks: { best: 90_000, achievedAt: '2027-01-01T10:00:00.000Z' } };
  stores.bests.update(() => bests);
  await play();
  await lose();
  expect(stores.bests.getState()).toEqual(bests);
  expect(phone.loudspeaker.played.at(-1)).toBe('game-over');
});

test('leaving in the middle of a record run saves it, and stops the camera', async () => {
  const { game, leave, phone, restart } = await openPlaying();
  while (game().score === 0) await pass(100);
  leave();
  expect(phone.faceTracker.isWatching()).toBe(false);
  expect((await restart()).stores.bests.getState().bricks.best).toBe(game().score);
});

test('leaving stops the spoken result and its fanfare', async () => {
  const { lose, leave, phone } = await openPlaying();
  await lose();
  expect(phone.voice.isSounding()).toBe(true);
  leave();
  await pass(0);
  expect(phone.voice.isSounding()).toBe(false);
  expect(phone.loudspeaker.playing()).not.toContain('fanfare');
});
