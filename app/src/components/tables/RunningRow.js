import {ThemedText} from '../ThemedText';
import {CompetitorRow} from './CompetitorRow';

export function RunningRow({row}) {
  return (
    <CompetitorRow {...row} facts={[row.gap]}>
      <ThemedText variant="strong">{row.gap}</ThemedText>
    </CompetitorRow>
  );
}
