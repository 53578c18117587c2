import {counted, UNKNOWN} from '../../utils/wording';
import {ThemedText} from '../ThemedText';
import {columns} from './columns';
import {CompetitorRow} from './CompetitorRow';

function movement(placesGained) {
  if (placesGained === 0) {
    return {sign: UNKNOWN, tone: 'muted'};
  }
  const places = Math.abs(placesGained);
  return placesGained > 0
    ? {sign: `▲${places}`, tone: 'good', said: `up ${counted(places, 'place')}`}
    : {
        sign: `▼${places}`,
        tone: 'bad',
        said: `down ${counted(places, 'place')}`,
      };
}

export function ProjectedRow({row}) {
  const {sign, tone, said} = movement(row.placesGained);
  const gain =
    row.pointsGained === 0
      ? ''
      : `${row.pointsGained > 0 ? '+' : ''}${row.pointsGained}`;
  return (
    <CompetitorRow
      {...row}
      facts={[sign, gain, counted(row.points, 'point'), said]}
    >
      <ThemedText variant="caption" tone={tone} style={columns.narrow}>
        {sign}
      </ThemedText>
      <ThemedText variant="strong" tone="accent" style={columns.narrow}>
        {gain}
      </ThemedText>
      <ThemedText variant="number" style={columns.wide}>
        {row.points}
      </ThemedText>
    </CompetitorRow>
  );
}
