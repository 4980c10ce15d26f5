import { createStore } from 'zustand/vanilla';
import type { Stop } from '@/lib/async';
import { createTimer, SECOND_MS } from '@/lib/time';
import type { Permissions } from '@/services/permissions';
import type { Recogniser, RecognitionEnd, RecognitionEvents } from '@/services/recogniser';
import { WAKE_PHRASE } from './wakePhrase';

export type MicrophoneProblem = 'denied' | 'needsLanguagePack' | 'unsupported' | 'failing';
type MicrophoneStatus = 'off' | 'on' | MicrophoneProblem;

const FIRST_RETRY_MS = 100;
const LONGEST_RETRY_MS = 30 * SECOND_MS;
const HEALTHY_RUN_MS = 6 * SECOND_MS;
const FAILURES_TO_REPORT = 6;

/** Keeps the recogniser running for as long as it is wanted, and knows why when it cannot. */
export function createMicrophone(
  { recogniser, permissions }: { recogniser: Recogniser; permissions: Permissions },
  listener: Omit<RecognitionEvents, 'onEnd'>,
) {
  const status = createStore<MicrophoneStatus>(() => 'off');
  const timer = createTimer();
  let stopRecognising: Stop | undefined;
  let failures = 0;
  let attempt = 0;

  function recognise() {
    timer.start(HEALTHY_RUN_MS, () => {
      failures = 0;
      status.setState('on');
    });
    stopRecognising = recogniser.start([WAKE_PHRASE], { ...listener, onEnd });
  }

  function release() {
    timer.cancel();
    stopRecognising?.();
    stopRecognising = undefined;
    // The next run starts a transcript of its own.
    listener.onWords('', true);
  }

  function onEnd(reason: RecognitionEnd) {
    release();
    if (reason === 'denied' || reason === 'needsLanguagePack') return status.setState(reason);
    timer.start(Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS), recognise);
    failures += 1;
    if (failures >= FAILURES_TO_REPORT) status.setState('failing');
  }

  async function findProblem(): Promise<MicrophoneProblem | undefined> {
    const support = await recogniser.support();
    if (support === 'unsupported') return support;
    if (!(await permissions.has('microphone'))) return 'denied';
    return support === 'ready' ? undefined : support;
  }

  return {
    status,

    /** Checks the permission and the language pack afresh each time. */
    async open() {
      const thisAttempt = ++attempt;
      const problem = await findProblem().catch(() => 'failing' as const);
      if (thisAttempt !== attempt) return;
      release();
      failures = 0;
      status.setState(problem ?? 'on');
      if (!problem) recognise();
    },

    close() {
      attempt += 1;
      release();
      status.setState('off');
    },
  };
}
