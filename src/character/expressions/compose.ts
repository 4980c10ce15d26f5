import { CONTENT, type Pose } from '../pose';
import type { ExpressionTag } from '../tags';

const USUAL_HOLD_MS = 1200;

export type Frame = Pose & { ms: number };
export type Expression = {
  id: number;
  name: string;
  tags: ExpressionTag[];
  frames: [Frame, ...Frame[]];
};

export type Change = Partial<Frame>;

/** The first frame says how it differs from the content face, and each later one from the last. */
export function compose(
  id: number,
  tags: ExpressionTag[],
  name: string,
  [first, ...changes]: [Change, ...Change[]],
): Expression {
  let frame: Frame = { ...CONTENT, ms: USUAL_HOLD_MS, ...first };
  const frames: Expression['frames'] = [frame];
  for (const change of changes) {
    frame = { ...frame, ms: USUAL_HOLD_MS, ...change };
    frames.push(frame);
  }
  return { id, name, tags, frames };
}
