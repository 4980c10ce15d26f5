/** Parts are plain data, so the app and the art scripts draw the very same lines. */

export type Paint =
  | 'accent'
  | 'leaf'
  | 'moss'
  | 'ink'
  | 'cream'
  | 'grey'
  | 'slate'
  | 'blush'
  | 'red'
  | 'orange'
  | 'gold'
  | 'tan'
  | 'brown'
  | 'sky'
  | 'violet';

export type Vector = readonly [x: number, y: number];
export type Shape = { path: string; fill?: Paint; stroke?: Paint; width?: number };
export type Group = { parts: Drawing[]; transform?: string; opacity?: number; clip?: string };
export type Drawing = Shape | Group;

/** The origin is the point between the eyes that the head turns about. */
export const CANVAS = { left: -200, top: -230, width: 400, height: 380 };
export const VIEW_BOX = `${CANVAS.left} ${CANVAS.top} ${CANVAS.width} ${CANVAS.height}`;

/** How far the canvas reaches from the origin, sideways and upwards. */
export const WHOLE_FACE: Vector = [-CANVAS.left, -CANVAS.top];

export function line(path: string, stroke: Paint, width: number): Shape {
  return { path, stroke, width };
}

/** A stroke of the same paint rounds off the corners. */
export function solid(path: string, fill: Paint, rounding = 0): Shape {
  return rounding > 0 ? { path, fill, stroke: fill, width: rounding } : { path, fill };
}

/** A dark edge keeps a shape readable where it overlaps an eye. */
export function edged(path: string, fill: Paint): Shape {
  return { path, fill, stroke: 'ink', width: 4 };
}

export function oval(x: number, y: number, rx: number, ry = rx): string {
  return `M${x - rx} ${y}a${rx} ${ry} 0 1 0 ${2 * rx} 0a${rx} ${ry} 0 1 0 ${-2 * rx} 0Z`;
}

export function box(x: number, y: number, width: number, height: number, radius: number): string {
  const turn = `a${radius} ${radius} 0 0 1`;
  return [
    `M${x + radius} ${y}H${x + width - radius}${turn} ${radius} ${radius}`,
    `V${y + height - radius}${turn} ${-radius} ${radius}`,
    `H${x + radius}${turn} ${-radius} ${-radius}`,
    `V${y + radius}${turn} ${radius} ${-radius}Z`,
  ].join('');
}

export function group(...parts: Drawing[]): Group {
  return { parts };
}

export function placed(part: Drawing, x: number, y: number, scale = 1, degrees = 0): Group {
  return { parts: [part], transform: `translate(${x} ${y}) rotate(${degrees}) scale(${scale})` };
}

export function faded(part: Drawing, opacity: number): Group {
  return { parts: [part], opacity };
}

export function flipped(...parts: Drawing[]): Group {
  return { parts, transform: 'scale(-1 1)' };
}

/** The parts and their mirror image. */
export function pair(...parts: Drawing[]): Group {
  return group(...parts, flipped(...parts));
}
