import {memo} from 'react';
import {Platform} from 'react-native';
import Svg, {G, Path, Rect, Text} from 'react-native-svg';
import {useSelector} from 'react-redux';
import {tablePoints} from '../../../../core/results.js';
import {colours} from '../../constants/theme';
import {selectIsFavourite} from '../../store/favouritesSlice';
import {useMatrixMeasures} from './measures';

// A browser's SVG text is in a serif face unless told otherwise.
const FONT_FAMILY = Platform.select({web: 'Roboto, system-ui, sans-serif'});
const INSET = 2;

function groundOf(code) {
  const position = Number(code);
  if (Number.isNaN(position)) {
    return colours.badPale;
  }
  if (position <= 3) {
    return colours.podium;
  }
  return tablePoints('RACE', {status: 'FIN', position}) > 0
    ? colours.goodPale
    : colours.card;
}

// One path for each colour instead of a shape for each cell halves what is drawn.
function grounds(cells, {cell, row}) {
  const paths = {};
  cells.forEach((code, index) => {
    if (code) {
      const colour = groundOf(code);
      paths[colour] = `${paths[colour] ?? ''}M${
        index * cell + INSET
      } ${INSET}h${cell - 2 * INSET}v${row - 2 * INSET}h${2 * INSET - cell}z`;
    }
  });
  return Object.entries(paths);
}

/** One driver's finishes and total. Each row is its own SVG, as Android draws an SVG into one bitmap. */
export const MatrixCells = memo(function MatrixCells({
  row: {id, cells, points},
}) {
  const measures = useMatrixMeasures();
  const {cell, total, row, font} = measures;
  const starred = useSelector(state => selectIsFavourite(state, 'driver', id));
  const width = cells.length * cell + total;
  const baseline = row / 2 + font * 0.35;
  return (
    <Svg width={width} height={row}>
      {starred && <Rect width={width} height={row} fill={colours.accentPale} />}
      {grounds(cells, measures).map(([colour, path]) => (
        <Path key={colour} d={path} fill={colour} />
      ))}
      <G
        fontFamily={FONT_FAMILY}
        fontSize={font}
        fontWeight="600"
        textAnchor="middle"
        fill={colours.text}
      >
        {cells.map((code, index) => (
          <Text key={index} x={(index + 0.5) * cell} y={baseline}>
            {code ?? '–'}
          </Text>
        ))}
        <Text
          x={width - total / 2}
          y={baseline}
          fontSize={font * 1.2}
          fontWeight="800"
        >
          {points}
        </Text>
      </G>
    </Svg>
  );
});
