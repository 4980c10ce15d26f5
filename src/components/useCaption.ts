import { useStore } from 'zustand';
import { useCompanion } from './useCompanion';

/** The owner's words while it listens, and its own while it speaks. */
export function useCaption() {
  const state = useStore(useCompanion().conversation.state);
  if (state.phase === 'listening') return { isListening: true, words: state.transcript };
  return { isListening: false, words: state.phase === 'speaking' ? state.line.text : '' };
}
