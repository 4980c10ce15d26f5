import { createStore } from 'zustand/vanilla';
import { createTimer } from '@/lib/time';
import type { Voice } from '@/services/voice';
import { createTalk, type Question } from './createTalk';
import { createHearing } from './hearing';
import { createSpeaker } from './speaker';
import type { Cue, Line, Responder, Scene, Script } from './talk';
import {
  FOLLOW_UP_MS,
  hasStopWord,
  INTERRUPTIONS_TO_GO_QUIET,
  SHORT_ANSWER_END_MS,
  TURN_END_MS,
  turnEndMs,
  UNFINISHED_END_MS,
  WORDS_TO_INTERRUPT,
} from './turnTaking';
import { wakePhraseEnd } from './wakePhrase';

export type ConversationState =
  | { phase: 'waiting' }
  | { phase: 'listening'; transcript: string }
  | { phase: 'thinking' }
  | { phase: 'speaking'; line: Line };

interface Turn {
  /** A reply to the owner, a passing remark, or a part of the scene with this cue. */
  cause: 'reply' | 'remark' | Cue;
  control: AbortController;
  listensAfter: boolean;
  question?: Question & { settle(answer: string): void };
}

/** The state machine of taking turns: waiting, listening, thinking, speaking. */
export function createConversation(voice: Voice, responder: Responder, canHear: () => boolean) {
  const state = createStore<ConversationState>(() => ({ phase: 'waiting' }));
  const speaker = createSpeaker(voice);
  const hearing = createHearing();
  const silence = createTimer();
  let cues: Cue[] = [];
  let turn: Turn | undefined;
  let lastReply: Line[] = [];
  let interruptions = 0;

  const enter = (next: ConversationState) => state.setState(next, true);
  const heard = () => hearing.words().join(' ');

  function onWords(text: string, isFinal: boolean) {
    if (!hearing.add(text, isFinal)) return;
    const now = state.getState();
    const wakeEnd = wakePhraseEnd(hearing.words());
    if (wakeEnd > 0) return wake(wakeEnd);
    if (now.phase === 'waiting') return overhear();
    if (now.phase !== 'listening') return isDeliberate() ? interrupt() : ignore();
    const isOwner =
      !hearing.mayBeEcho() || isDeliberate() || responder.classify(heard()) !== 'other';
    return now.transcript || isOwner ? listen() : ignore();
  }

  const isExpected = () =>
    turn?.question?.isAnsweredBy(heard()) || cues.some((cue) => cue(heard()));

  function isDeliberate(): boolean {
    if (!heard()) return false;
    return hasStopWord(heard()) || hearing.foreignWordCount() >= WORDS_TO_INTERRUPT || isExpected();
  }

  const ignore = () => hearing.clearAfter(TURN_END_MS);

  function wake(wordCount: number) {
    interruptions = 0;
    giveWay();
    hearing.drop(wordCount);
    listen();
  }

  function overhear() {
    hearing.clearAfter(UNFINISHED_END_MS);
    silence.start(SHORT_ANSWER_END_MS, () => followCue(heard()));
  }

  function interrupt() {
    if (!isExpected()) interruptions += 1;
    hearing.dropEcho();
    if (turn?.cause === 'remark' || interruptions >= INTERRUPTIONS_TO_GO_QUIET) {
      rest();
      return overhear();
    }
    giveWay();
    listen();
  }

  // A question outlives an interruption, which may well be its answer.
  const giveWay = () => (turn?.question ? speaker.stop() : cancelTurn());

  function listen() {
    const transcript = heard();
    enter({ phase: 'listening', transcript });
    if (!transcript) return silence.start(FOLLOW_UP_MS, endListening);
    const isShortAnswer = turn?.question?.isYesOrNo && turn.question.isAnsweredBy(transcript);
    silence.start(isShortAnswer ? SHORT_ANSWER_END_MS : turnEndMs(transcript), endListening);
  }

  function endListening() {
    const text = heard();
    hearing.clear();
    if (turn?.question && (!text || turn.question.takes(text))) {
      enter({ phase: 'thinking' });
      if (!text) turn.listensAfter = false;
      return turn.question.settle(text);
    }
    if (!text) return rest();
    if (!followCue(text)) replyTo(text);
  }

  function replyTo(text: string) {
    void takeTurn((talk) => responder.respond(text, talk), 'reply');
  }

  function followCue(text: string): boolean {
    for (const cue of cues) {
      const script = cue(text);
      if (!script) continue;
      void takeTurn(script, cue);
      return true;
    }
    return false;
  }

  async function takeTurn(script: Script, cause: Turn['cause']) {
    cancelTurn();
    hearing.clear();
    const own: Turn = { cause, control: new AbortController(), listensAfter: cause === 'reply' };
    turn = own;
    enter({ phase: 'thinking' });
    // An interrupted script rejects, and the turn that replaced it takes over from here.
    await script(talkFor(own)).catch(() => {});
    if (turn !== own) return;
    turn = undefined;
    interruptions = 0;
    return own.listensAfter && canHear() ? listen() : rest();
  }

  function talkFor(own: Turn) {
    let hasSpoken = false;
    const show = (line: Line) => enter({ phase: 'speaking', line });

    function speak(line: Line) {
      lastReply = hasSpoken ? [...lastReply, line] : [line];
      hasSpoken = true;
      show(line);
      hearing.speechStarted(line.text);
      return new Promise<void>((resolve) => {
        speaker.speak(line.text, line.voice, () => {
          hearing.speechEnded();
          resolve();
        });
      });
    }

    async function ask(line: Line, question: Question) {
      const answered = new Promise<string>((settle) => (own.question = { ...question, settle }));
      await speak(line);
      if (turn === own && state.getState().phase === 'speaking') {
        interruptions = 0;
        if (canHear()) listen();
        else endListening();
      }
      const answer = await answered;
      own.question = undefined;
      hasSpoken = false;
      return answer;
    }

    const signOff = () => void (own.listensAfter = false);
    const stage = {
      signal: own.control.signal,
      previousReply: lastReply,
      show,
      speak,
      ask,
      signOff,
    };
    return createTalk(stage, responder.classify);
  }

  function cancelTurn() {
    const cancelled = turn;
    turn = undefined;
    silence.cancel();
    cancelled?.control.abort();
    cancelled?.question?.settle('');
    speaker.stop();
  }

  function rest() {
    cancelTurn();
    interruptions = 0;
    enter({ phase: 'waiting' });
  }

  return {
    state,
    lips: speaker.lips,
    ears: { onWords, onVoice: speaker.pauseForWords },

    /** Stops speaking and listening, and waits for the wake phrase. */
    hush() {
      hearing.clear();
      rest();
    },

    forgetLastReply() {
      lastReply = [];
    },

    /** Whether there is no conversation or scene for a remark to talk over. */
    isIdle: () => state.getState().phase === 'waiting' && cues.length === 0,

    replyTo,
    remark: (script: Script) => void takeTurn(script, 'remark'),

    openScene(cue: Cue): Scene {
      cues = [cue, ...cues];
      return {
        perform: (script) => void takeTurn(script, cue),
        close() {
          cues = cues.filter((other) => other !== cue);
          if (turn?.cause === cue) rest();
        },
      };
    },
  };
}

export type Conversation = ReturnType<typeof createConversation>;
