import { createStore } from 'zustand/vanilla';
import { expressionsTagged, playTimeMs, type Expression } from '@/character/expressions';
import type { ExpressionTag } from '@/character/tags';
import type { Conversation, ConversationState } from '@/conversation/conversation';
import { between, pick, pickAnother } from '@/lib/random';
import { stopAll } from '@/lib/runWhile';
import { createTimer } from '@/lib/time';
import type { Stores } from '@/state/stores';

const LINGER_MS = 1500;
const BETWEEN_IDLE_ACTS_MS = [20_000, 45_000] as const;
// Most replies come sooner than this, and should not flash a thinking face first.
const THINKING_DELAY_MS = 150;

/** Chooses the expression: a passing reaction, else the conversation's, else the mood's. */
export function createFace(conversation: Conversation['state'], mood: Stores['mood']) {
  let shownTag = standingTag();
  const expression = createStore(() => pick(expressionsTagged(shownTag)));
  const lastShown = new Map<ExpressionTag, Expression>();
  const fidgeting = createTimer();
  const settling = createTimer();

  function standingTag(): ExpressionTag {
    const state = conversation.getState();
    if (state.phase === 'speaking') return state.line.face;
    return state.phase === 'waiting' ? `rest:${mood.getState().current}` : state.phase;
  }

  function show(tag: ExpressionTag) {
    const next = pickAnother(expressionsTagged(tag), lastShown.get(tag));
    lastShown.set(tag, next);
    shownTag = tag;
    expression.setState(next, true);
  }

  function settle() {
    settling.cancel();
    show(standingTag());
  }

  function follow(now: ConversationState, before: ConversationState) {
    if (now.phase === 'speaking') return settle();
    if (now.phase === before.phase) return;
    if (now.phase === 'thinking') return settling.start(THINKING_DELAY_MS, settle);
    if (now.phase === 'waiting' && before.phase === 'speaking')
      return settling.start(LINGER_MS, settle);
    settle();
  }

  const isResting = () => shownTag.startsWith('rest:');

  function followMood() {
    if (isResting()) settle();
  }

  function react(tag: ExpressionTag) {
    show(tag);
    settling.start(playTimeMs(expression.getState()) + LINGER_MS, settle);
  }

  /** Now and then, while it is resting, plays one of the mood's idle acts. */
  function fidget() {
    fidgeting.start(between(...BETWEEN_IDLE_ACTS_MS), () => {
      if (isResting()) react(`idle:${mood.getState().current}`);
      fidget();
    });
    return fidgeting.cancel;
  }

  return {
    expression,
    react,
    fidget,
    start() {
      settle();
      return stopAll(conversation.subscribe(follow), mood.subscribe(followMood), settling.cancel);
    },
  };
}

export type Face = ReturnType<typeof createFace>;
