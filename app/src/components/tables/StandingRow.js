import {memo} from 'react';
import {counted} from '../../utils/wording';
import {ThemedText} from '../ThemedText';
import {columns} from './columns';
import {CompetitorRow} from './CompetitorRow';

export const StandingRow = memo(function StandingRow({row}) {
  return (
    <CompetitorRow
      {...row}
      facts={[counted(row.wins, 'win'), counted(row.points, 'point')]}
    >
      <ThemedText variant="caption" tone="muted" style={columns.narrow}>
        {counted(row.wins, 'win')}
      </ThemedText>
      <ThemedText variant="number" style={columns.wide}>
        {row.points}
      </ThemedText>
    </CompetitorRow>
  );
});
