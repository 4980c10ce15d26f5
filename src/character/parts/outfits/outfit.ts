import type { Drawing } from '../drawing';

/** Something worn, which moves with the head: behind the eyes and mouth, or in front of them. */
export type Outfit = { behind?: Drawing; front?: Drawing };
