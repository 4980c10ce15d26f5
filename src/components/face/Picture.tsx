import { memo, useId } from 'react';
import Svg, { ClipPath, Defs, G, Path } from 'react-native-svg';

import type { Drawing } from '@/character/parts/drawing';

import { paintOf } from './paints';

type Props = { drawing: Drawing; viewBox: string };

/** A still drawing that fills its parent. */
export const Picture = memo(function Picture({ drawing, viewBox }: Props) {
  return (
    <Svg width="100%" height="100%" viewBox={viewBox}>
      <Strokes drawing={drawing} />
    </Svg>
  );
});

function Strokes({ drawing }: { drawing: Drawing }) {
  const clipId = useId();
  if ('path' in drawing) {
    return (
      <Path
        d={drawing.path}
        {...paintOf(drawing)}
        strokeWidth={drawing.width}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    );
  }

  const { parts, transform, opacity, clip } = drawing;
  return (
    <>
      {clip && (
        <Defs>
          <ClipPath id={clipId}>
            <Path d={clip} />
          </ClipPath>
        </Defs>
      )}
      <G transform={transform} opacity={opacity} clipPath={clip && `url(#${clipId})`}>
        {parts.map((part, index) => (
          <Strokes key={index} drawing={part} />
        ))}
      </G>
    </>
  );
}
