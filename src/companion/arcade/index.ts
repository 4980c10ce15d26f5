import { createStore, type StoreApi } from 'zustand/vanilla';
import { isRinging } from '@/alarms/alarm';
import { hear } from '@/commands/heard';
import type { Cue, Scene } from '@/conversation/talk';
import { anySeed } from '@/games/dice';
import { advance, MIDDLE, type Game, type Rules } from '@/games/game';
import type { Stop } from '@/lib/async';
import { exactly } from '@/lib/phrases';
import { runWhile, stopAll, watchAll } from '@/lib/runWhile';
import type { Companion } from '../createCompanion';
import { cheerOn, tellResult } from './cheering';
import { countDown, eachFrame } from './clocks';
import { followHead } from './followHead';
import { COUNTING_IN, isUnderWay, type Control, type Status } from './status';

// Time to get back into place, since the countdown centres the steering.
const AFTER_COUNTDOWN_MS = 800;

const PAUSE = exactly('(pause|wait|stop|hold on|hang on)', 'pause (it|game|the game)');
const PLAY = exactly(
  '[yes] [let us] (play|start|go|go on|carry on|continue|resume|keep going) [the game]',
  '[yes] [let us] (play again|try again|again|another go|one more|i am ready)',
);
const QUIT = exactly('(stop|end|quit|close) [the] (game|playing)', '(quit|i am done)');

export type GameStore<G> = Omit<StoreApi<G>, 'setState'>;

export interface Arcade<G extends Game = Game> {
  /** Changes with every frame. */
  game: GameStore<G>;
  status: StoreApi<Status>;
  /** Starts a game, or goes on with the one that was paused. */
  play(control?: Control): Promise<void>;
  pause(): void;
  aimAt(x: number): void;
  start(): Stop;
}

/** What both games share: the steering, the countdown, the pauses and the best score. */
export function createArcade<G extends Game>(companion: Companion, rules: Rules<G>): Arcade<G> {
  const { conversation, services, stores, feelings, goTo } = companion;
  const savedBest = () => stores.bests.getState()[rules.name]?.best ?? 0;
  const game = createStore(() => rules.begin(anySeed()));
  const status = createStore<Status>(() => ({
    phase: 'ready',
    control: 'head',
    count: 0,
    toBeat: savedBest(),
  }));
  let scene: Scene | undefined;
  let aimX = MIDDLE;

  const phase = () => status.getState().phase;
  const isAlarmRinging = () => stores.alarms.getState().some(isRinging);
  const needsCamera = () => status.getState().control === 'head' && isUnderWay(phase());
  const aimAt = (x: number) => void (aimX = x);

  async function play(control = status.getState().control) {
    conversation.hush();
    const canSteer = control === 'drag' || (await services.permissions.request('camera'));
    if (!scene) return;
    if (phase() === 'ready' || phase() === 'over') {
      game.setState(rules.begin(anySeed()));
      status.setState({ toBeat: savedBest() });
    }
    aimAt(game.getState().playerX);
    status.setState(canSteer ? { ...COUNTING_IN, control } : { phase: 'noCamera' });
    giveWay();
  }

  function pause() {
    if (isUnderWay(phase())) status.setState({ phase: 'paused' });
  }

  function giveWay() {
    if (isAlarmRinging() || conversation.state.getState().phase === 'listening') pause();
  }

  function run() {
    game.setState((now) => ({ ...now, breatherMs: AFTER_COUNTDOWN_MS }));
    // Whatever stops the game may be the last of it, so a record is saved every time.
    return stopAll(eachFrame(playFrame), saveBest);
  }

  function playFrame(ms: number) {
    const before = game.getState();
    const now = advance(rules, before, aimX, ms);
    game.setState(now, true);
    const moment = now.moments.at(-1);
    if (moment && now.moments !== before.moments) cheerOn(companion, moment);
    if (now.lives > 0) return;
    status.setState({ phase: 'over' });
    feelings.record('game');
    scene?.perform(tellResult(companion, now.score, status.getState().toBeat));
  }

  function saveBest() {
    const record = { best: game.getState().score, achievedAt: new Date().toISOString() };
    if (record.best > savedBest()) stores.bests.update((all) => ({ ...all, [rules.name]: record }));
  }

  const cue: Cue = (text) => {
    if (isAlarmRinging()) return undefined;
    const { plain } = hear(text);
    if (QUIT.test(plain)) return async () => goTo('/');
    if (PAUSE.test(plain)) return async () => pause();
    return PLAY.test(plain) && !isUnderWay(phase()) ? () => play() : undefined;
  };

  function leave() {
    scene = undefined;
    // The owner may be off to allow the camera, so going on asks for it afresh.
    if (phase() === 'noCamera') status.setState({ phase: 'paused' });
    pause();
  }

  return {
    game,
    status,
    play,
    pause,
    aimAt,
    start() {
      scene = conversation.openScene(cue);
      return stopAll(
        leave,
        scene.close,
        watchAll([stores.alarms, conversation.state], giveWay),
        runWhile([status], needsCamera, () => followHead(services.faceTracker, status, aimAt)),
        runWhile(
          [status],
          () => phase() === 'countdown',
          () => countDown(status, services.loudspeaker),
        ),
        runWhile([status], () => phase() === 'playing', run),
      );
    },
  };
}
