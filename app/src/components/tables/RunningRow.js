import {CompetitorRow} from './CompetitorRow';

export function RunningRow({row}) {
  return (
    <CompetitorRow
      competitor={row}
      position={row.position}
      cells={[{text: row.gap}]}
    />
  );
}
