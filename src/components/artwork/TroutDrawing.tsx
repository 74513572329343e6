import { Circle, G, Path } from 'react-native-svg';
import { artworkColors as art, hubColors } from '../../theme';

const paleSpots = [
  [36, 44],
  [44, 40],
  [52, 44],
  [58, 37],
  [66, 42],
  [72, 36],
  [80, 41],
  [44, 48],
  [74, 47],
];
const redSpots = [
  [51, 49],
  [61, 47],
  [68, 50],
];

export function TroutDrawing() {
  return (
    <>
      <Path
        d="M8 78q9-6 18 0t18 0 18 0 18 0 18 0M34 86q9-5 18 0t18 0 18 0 18 0"
        fill="none"
        stroke={hubColors.fish.accent}
        strokeWidth={2.5}
        strokeLinecap="round"
        opacity={0.55}
      />
      <G transform="translate(2 -5) rotate(-16 60 45)">
        <Path
          fill={art.darkOlive}
          d="M26 44Q14 36 5 35q4 13 0 27 10-2 21-11zM53 33q3-12 16-15l8 13z"
        />
        <Path
          fill={art.ember}
          stroke={art.cream}
          strokeWidth={1}
          strokeLinejoin="round"
          d="M46 55l-10 11-1-13zM68 58l-10 11-1-12z"
        />
        <Path
          fill={art.olive}
          d="M22 45c14-12 36-18 58-15 14 2 24 8 30 15l-9 2.5 7 1.5c-10 8-28 12-46 10-16-2-30-6-40-8z"
        />
        <Path fill={art.darkOlive} d="M22 45c14-12 36-18 58-15 10 1.5 18 5 24 9-24-9-56-7-82 6z" />
        <Path fill={art.ember} d="M27 52q38 3 74 1c-11 6-25 7.5-39 6-13-1.5-25-4.5-35-7z" />
        <Path fill={art.buff} d="M86 51q-4 9-13 10 2-8 13-10z" />
        <Path
          d="M90 36q-6 8 0 17"
          fill="none"
          stroke={art.darkOlive}
          strokeWidth={1.5}
          strokeLinecap="round"
        />
        {paleSpots.map(([cx, cy], index) => (
          <Circle key={index} cx={cx} cy={cy} r={1.4} fill={art.sun} />
        ))}
        {redSpots.map(([cx, cy], index) => (
          <Circle key={index} cx={cx} cy={cy} r={1.4} fill={art.red} />
        ))}
        <Circle cx={98} cy={41} r={2.6} fill={art.cream} />
        <Circle cx={98.4} cy={41} r={1.5} fill={art.ink} />
      </G>
    </>
  );
}
