export interface ChatMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

export interface WriteRequest {
  /** The last message is the user's. */
  messages: ChatMessage[];
  maxTokens: number;
  signal: AbortSignal;
  /** Receives each new piece of the reply. */
  onText(text: string): void;
}

/** A language model that runs on the phone. */
export interface Engine {
  load(): Promise<void>;
  /** Ends when the reply is whole or cancelled. The next may follow a cancelled one at once. */
  write(request: WriteRequest): Promise<void>;
  /** Frees the model's memory. Safe during a load or a write. */
  release(): void;
}

export interface Engines {
  /** Can change while the app runs, as the system's model is switched on or off. */
  hasBuiltin(): boolean;
  builtin(): Engine;
  downloaded(modelUri: string): Engine;
}
