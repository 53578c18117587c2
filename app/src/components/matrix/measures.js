import {useWindowDimensions} from 'react-native';
import {LARGEST_TEXT_SCALE, TOUCH_TARGET} from '../../constants/theme';

/** SVG text ignores the phone's text size, so the grid follows it by hand. */
export function useMatrixMeasures() {
  const scale = Math.min(
    Math.max(useWindowDimensions().fontScale, 1),
    LARGEST_TEXT_SCALE,
  );
  return {
    cell: 40 * scale,
    total: 56 * scale,
    row: TOUCH_TARGET * Math.max(1, scale * 0.75),
    names: 132 * scale,
    font: 13 * scale,
  };
}
