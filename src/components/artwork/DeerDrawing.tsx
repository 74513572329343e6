import { Ellipse, G, Path } from 'react-native-svg';
import { artworkColors as art } from '../../theme';

function AntlerAndEar() {
  return (
    <>
      <Path
        d="M66 40q4-9 14-12 16-5 15-16-1-5-6-8M70 34q-3-6-1-12M79 28q-3-8-1-16M88 24q-3-6-2-13"
        fill="none"
        stroke={art.cream}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Path fill={art.tan} d="M70 45q10-12 25-9-4 15-23 17z" />
      <Path fill={art.bark} d="M75 47q6-7 15-8-4 8-15 8z" />
    </>
  );
}

export function DeerDrawing() {
  return (
    <>
      <AntlerAndEar />
      <G transform="translate(120 0) scale(-1 1)">
        <AntlerAndEar />
      </G>
      <Path fill={art.bark} d="M47 58q-1 14-6 22 19 18 38 0-5-8-6-22z" />
      <Path fill={art.cream} d="M51 72q2 12 9 16 7-4 9-16z" />
      <Path
        fill={art.tan}
        d="M60 37q14 0 15 14 0 8-5 15l-3 9q-7 6-14 0l-3-9q-5-7-5-15 1-14 15-14z"
      />
      <Path fill={art.buff} d="M60 46q3 12 5 23H55q2-11 5-23z" />
      <Ellipse cx={60} cy={74} rx={7} ry={5.5} fill={art.cream} />
      <Path
        fill={art.ink}
        d="M55 71q5-3 10 0 0 5-5 6-5-1-5-6zM66 56q1-5 6-5 0 5-6 5zM54 56q-1-5-6-5 0 5 6 5z"
      />
    </>
  );
}
