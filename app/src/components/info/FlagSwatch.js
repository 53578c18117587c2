import Svg, {Circle, Path, Rect} from 'react-native-svg';
import {colours} from '../../constants/theme';

const [WIDTH, HEIGHT] = [60, 40];
const SQUARE = 10;
const [WHITE, RED, ORANGE] = ['#ffffff', '#e10600', '#ff7a00'];

const block = (x, y, width, height) =>
  `M${x} ${y}h${width}v${height}h${-width}z`;

const CHEQUERS = Array.from({length: 12}, (_, index) => {
  const row = Math.floor(index / 3);
  return block(
    ((index % 3) * 2 + (row % 2)) * SQUARE,
    row * SQUARE,
    SQUARE,
    SQUARE,
  );
}).join('');
const STRIPES = [1, 3, 5]
  .map(stripe => block((stripe * WIDTH) / 7, 0, WIDTH / 7, HEIGHT))
  .join('');

// What is drawn over the flag's own colour.
const PATTERNS = new Map([
  ['chequered', <Path d={CHEQUERS} fill={WHITE} />],
  ['yellow-red-striped', <Path d={STRIPES} fill={RED} />],
  ['black-white', <Path d={`M${WIDTH} 0V${HEIGHT}H0z`} fill={WHITE} />],
  [
    'black-orange',
    <Circle cx={WIDTH / 2} cy={HEIGHT / 2} r={12} fill={ORANGE} />,
  ],
  [
    'double-yellow',
    <Path d={block(WIDTH / 2 - 1.5, 0, 3, HEIGHT)} fill={colours.card} />,
  ],
]);

export function FlagSwatch({flag}) {
  return (
    <Svg width={WIDTH} height={HEIGHT} aria-hidden>
      <Rect width={WIDTH} height={HEIGHT} fill={flag.colourHex} />
      {PATTERNS.get(flag.id)}
      <Rect width={WIDTH} height={HEIGHT} fill="none" stroke={colours.faint} />
    </Svg>
  );
}
