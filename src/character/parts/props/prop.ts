import { group, WHOLE_FACE, type Drawing, type Vector } from '../drawing';

/** Something in the air, which stays put as the head moves. It pops out from `at`. */
type Prop = { at: Vector; reach: Vector; drawing: Drawing };

/** Floats above the right eye, and is drawn about its own middle. */
export function overhead(...parts: Drawing[]): Prop {
  return { at: [138, -146], reach: [62, 72], drawing: group(...parts) };
}

/** Spreads around the face, and is drawn about the face's origin. */
export function around(...parts: Drawing[]): Prop {
  return { at: [0, 0], reach: WHOLE_FACE, drawing: group(...parts) };
}
