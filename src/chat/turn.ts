/** What the owner said, and as much of the reply as they heard, which may be none of it. */
export interface Turn {
  said: string;
  reply: string;
}
