import { randomUUID } from 'node:crypto';

import type { Drawing } from '@/character/parts/drawing';
import { paintOf } from '@/components/face/paints';

export function toSvg(drawing: Drawing, viewBox: string): string {
  const ends = 'stroke-linecap="round" stroke-linejoin="round"';
  return `<svg viewBox="${viewBox}" ${ends} style="display: block">${markup(drawing)}</svg>`;
}

function markup(drawing: Drawing): string {
  if ('path' in drawing) {
    const { path, width = 0 } = drawing;
    const { fill, stroke } = paintOf(drawing);
    return `<path d="${path}" fill="${fill}" stroke="${stroke}" stroke-width="${width}"/>`;
  }

  const { parts, transform = '', opacity = 1, clip } = drawing;
  const inside = parts.map(markup).join('');
  return `<g transform="${transform}" opacity="${opacity}">${clip ? clipped(inside, clip) : inside}</g>`;
}

function clipped(inside: string, path: string): string {
  const id = randomUUID();
  return `<clipPath id="${id}"><path d="${path}"/></clipPath><g clip-path="url(#${id})">${inside}</g>`;
}
