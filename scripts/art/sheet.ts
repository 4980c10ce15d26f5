import { readFileSync } from 'node:fs';

import { drawPose } from '@/character/drawPose';
import { expressions, keyFrame, type Expression } from '@/character/expressions';
import { VIEW_BOX } from '@/character/parts/drawing';
import { colors } from '@/components/theme/tokens';

import { toSvg } from './svg';

const BOND_LEVEL = 4;
const FONT_FILE = 'node_modules/@expo-google-fonts/nunito/700Bold/Nunito_700Bold.ttf';

/** A page of every expression's key frame, with its id and name. */
export function sheetPage(): string {
  const font = readFileSync(FONT_FILE, 'base64');
  return `
    <style>
      @font-face { font-family: Nunito; src: url(data:font/ttf;base64,${font}); }
      main { display: grid; grid-template-columns: repeat(12, 1fr); gap: 8px; padding: 8px; }
      main { background: ${colors.raised}; color: ${colors.softText}; font: 13px Nunito; }
      figure { margin: 0; padding: 6px; border-radius: 14px; background: ${colors.background}; }
      figcaption { padding-top: 4px; text-align: center; }
    </style>
    <main>${expressions.map(figure).join('')}</main>`;
}

function figure(expression: Expression): string {
  const face = toSvg(drawPose(keyFrame(expression), BOND_LEVEL), VIEW_BOX);
  return `<figure>${face}<figcaption>${expression.id} ${expression.name}</figcaption></figure>`;
}
