/** 1 is the voice's natural pitch or rate. */
export interface VoiceStyle {
  pitch: number;
  rate: number;
}

export interface SpeechEvents {
  /** The voice reached a word. Some Android engines never report one. */
  onWord(word: string): void;
  /** The speech finished, was stopped or failed. May come twice, or not at all. */
  onEnd(): void;
}

export interface Voice {
  speak(text: string, style: VoiceStyle, events: SpeechEvents): void;
  pause(): void;
  resume(): void;
  stop(): void;
}
