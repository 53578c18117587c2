import {useMemo} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {colours} from '../../constants/theme';
import {trackDrawing} from '../../utils/trackDrawing';

const MARGIN = 12;

export function TrackOutline({
  circuit,
  height,
  withPin = false,
  lineWidth = 3,
}) {
  const drawing = useMemo(() => trackDrawing(circuit), [circuit]);
  const [boxWidth, boxHeight] = [
    drawing.width + 2 * MARGIN,
    drawing.height + 2 * MARGIN,
  ];
  // The pin keeps about one size on screen, whatever shape the track has.
  const pinRadius = Math.max(1.8, (6 * boxHeight) / height);
  return (
    <View accessible role="img" aria-label={`Track outline of ${circuit.name}`}>
      <Svg
        width="100%"
        height={height}
        viewBox={`${-MARGIN} ${-MARGIN} ${boxWidth} ${boxHeight}`}
      >
        <Path
          d={drawing.path}
          fill="none"
          stroke={colours.onDark}
          strokeWidth={lineWidth}
          strokeLinejoin="round"
          strokeLinecap="round"
          vectorEffect="non-scaling-stroke"
        />
        {withPin && drawing.pin && (
          <Circle
            cx={drawing.pin[0]}
            cy={drawing.pin[1]}
            r={pinRadius}
            fill={colours.accentOnDark}
            stroke={colours.onDark}
            strokeWidth={pinRadius / 3}
          />
        )}
      </Svg>
    </View>
  );
}
