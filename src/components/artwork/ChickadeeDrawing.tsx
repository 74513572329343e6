import { Circle, G, Path } from 'react-native-svg';
import { artworkColors as art } from '../../theme';

export function ChickadeeDrawing() {
  return (
    <>
      <G fill="none" strokeLinecap="round">
        <Path
          d="M96 75l4-13M96 75l11-11M98 75l16-6M98 75l15 5M96 75l9 11M30 82l-12-8M30 82l-9 7"
          stroke={art.leaf}
          strokeWidth={2}
        />
        <Path d="M12 84q44-7 98-10" stroke={art.tan} strokeWidth={3.5} />
        <Path d="M60 66l3 11M70 65l2 11" stroke={art.ink} strokeWidth={2} />
      </G>
      <Path fill={art.darkSlate} d="M42 48L8 62l4 6 34-9z" />
      <Path
        fill={art.cream}
        d="M36 54q8-18 22-26 4-17 19-16 14 2 15 17 3 16-5 28-10 13-28 11-15-2-23-14z"
      />
      <Path fill={art.buff} d="M37 56q22 0 36-12 4 16-8 24-19 1-28-12z" />
      <Path fill={art.slate} d="M58 28q12 4 11 13-4 15-39 17 10-20 28-30z" />
      <Path
        d="M38 54q14-4 22-12M46 54q11-3 18-10"
        fill="none"
        stroke={art.darkSlate}
        strokeWidth={1.5}
        strokeLinecap="round"
      />
      <Path
        fill={art.ink}
        d="M57 30q3-19 20-18.5 12 1 15 13l8 3.5-8 2.5q2 7 0 13-9-1-13-7 8-2 11-8-16-5-33 1.5z"
      />
      <Circle cx={83} cy={22.5} r={1.2} fill={art.cream} />
    </>
  );
}
