import { createStore } from 'zustand/vanilla';
import { createTimer } from '@/lib/time';
import type { Voice } from '@/services/voice';
import { createHearing } from './hearing';
import { createSpeaker } from './speaker';
import type { Cue, Line, Responder, Scene, Script } from './talk';
import { createTurn, type Cause, type Turn } from './turn';
import * as rules from './turnTaking';
import { wakePhraseEnd } from './wakePhrase';

export type ConversationState =
  | { phase: 'waiting' }
  | { phase: 'listening'; transcript: string }
  | { phase: 'thinking' }
  | { phase: 'speaking'; line: Line };

/** The state machine of taking turns: waiting, listening, thinking, speaking. */
export function createConversation(voice: Voice, responder: Responder, canHear: () => boolean) {
  const state = createStore<ConversationState>(() => ({ phase: 'waiting' }));
  const hearing = createHearing();
  const speaker = createSpeaker(voice, hearing);
  const silence = createTimer();
  let cues: Cue[] = [];
  let turn: Turn | undefined;
  let lastReply: Line[] = [];
  let interruptions = 0;

  const enter = (next: ConversationState) => state.setState(next, true);
  const show = (line: Line) => enter({ phase: 'speaking', line });
  const heard = () => hearing.words().join(' ');

  function onWords(text: string, isFinal: boolean) {
    if (!hearing.add(text, isFinal)) return;
    const wakeEnd = wakePhraseEnd(hearing.words());
    if (wakeEnd > 0) return wake(wakeEnd);

    const now = state.getState();
    switch (now.phase) {
      case 'waiting':
        return overhear();
      case 'listening':
        return now.transcript || isOwnerSpeaking() ? listen() : ignore();
      default:
        return isDeliberate() ? interrupt() : ignore();
    }
  }

  function isExpected(): boolean {
    return turn?.question()?.expects(heard()) || cues.some((cue) => cue(heard()));
  }

  function isDeliberate(): boolean {
    const wordsNeeded = rules.hasStopWord(heard()) || isExpected() ? 1 : rules.WORDS_TO_INTERRUPT;
    return hearing.foreignWordCount() >= wordsNeeded;
  }

  // Just after a reply, a stray word is more likely the misheard end of its own echo.
  function isOwnerSpeaking(): boolean {
    return !hearing.mayBeEcho() || isDeliberate() || responder.classify(heard()) !== 'other';
  }

  function ignore() {
    hearing.clearAfter(rules.TURN_END_MS);
  }

  function overhear() {
    hearing.clearAfter(rules.UNFINISHED_END_MS);
    silence.start(rules.SHORT_ANSWER_END_MS, () => followCue(heard()));
  }

  function wake(wordCount: number) {
    interruptions = 0;
    hearing.drop(wordCount);
    giveWay();
  }

  function interrupt() {
    if (!isExpected()) interruptions += 1;
    hearing.dropEcho();
    if (turn?.cause !== 'remark' && interruptions < rules.INTERRUPTIONS_TO_GO_QUIET)
      return giveWay();
    rest();
    overhear();
  }

  function giveWay() {
    // A question outlives an interruption, which may well be its answer.
    if (turn?.question()) speaker.stop();
    else cancelTurn();
    listen();
  }

  function listen() {
    const transcript = heard();
    const question = turn?.question();
    enter({ phase: 'listening', transcript });
    if (!transcript) return silence.start(rules.FOLLOW_UP_MS, endListening);
    const isShort = question?.isYesOrNo && question.expects(transcript);
    silence.start(isShort ? rules.SHORT_ANSWER_END_MS : rules.turnEndMs(transcript), endListening);
  }

  function listenForAnswer() {
    if (state.getState().phase !== 'speaking') return;
    interruptions = 0;
    return canHear() ? listen() : endListening();
  }

  function endListening() {
    const text = heard();
    const question = turn?.question();
    hearing.clear();
    if (question && (!text || question.takes(text))) {
      enter({ phase: 'thinking' });
      return question.settle(text);
    }
    if (!text) return rest();
    if (!followCue(text)) replyTo(text);
  }

  function replyTo(text: string) {
    void takeTurn((talk) => responder.respond(text, talk), 'reply');
  }

  function followCue(text: string): boolean {
    const cue = cues.find((candidate) => candidate(text));
    const script = cue?.(text);
    if (cue && script) void takeTurn(script, cue);
    return cue !== undefined;
  }

  function speak(line: Line, beginsReply: boolean) {
    lastReply = beginsReply ? [line] : [...lastReply, line];
    show(line);
    return speaker.speak(line.text, line.voice);
  }

  async function takeTurn(script: Script, cause: Cause) {
    cancelTurn();
    hearing.clear();
    const { classify } = responder;
    const own = createTurn(cause, {
      previousReply: lastReply,
      classify,
      show,
      speak,
      listenForAnswer,
    });
    turn = own;
    enter({ phase: 'thinking' });
    // An interrupted script rejects, and whatever interrupted it takes over from here.
    await script(own.talk).catch(() => {});
    if (turn !== own) return;
    turn = undefined;
    interruptions = 0;
    return own.listensAfter() && canHear() ? listen() : rest();
  }

  function cancelTurn() {
    turn?.cancel();
    turn = undefined;
    silence.cancel();
    speaker.stop();
  }

  /** Stops speaking and listening, and waits for the wake phrase. */
  function rest() {
    cancelTurn();
    interruptions = 0;
    enter({ phase: 'waiting' });
  }

  function openScene(cue: Cue): Scene {
    cues = [cue, ...cues];
    return {
      perform: (script) => void takeTurn(script, cue),
      close() {
        cues = cues.filter((other) => other !== cue);
        if (turn?.cause === cue) rest();
      },
    };
  }

  return {
    state,
    lips: speaker.lips,
    ears: { onWords, onVoice: speaker.pauseForWords },
    replyTo,
    openScene,
    remark: (script: Script) => void takeTurn(script, 'remark'),
    /** Whether there is no conversation or scene for a remark to talk over. */
    isIdle: () => state.getState().phase === 'waiting' && cues.length === 0,
    hush() {
      rest();
      hearing.clear();
    },
    forgetLastReply() {
      lastReply = [];
    },
  };
}

export type Conversation = ReturnType<typeof createConversation>;
