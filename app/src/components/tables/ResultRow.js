import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  counted,
  durationText,
  gapText,
  joined,
  raceTimeText,
  resultStatusText,
} from '../../utils/wording';
import {ThemedText} from '../ThemedText';
import {columns} from './columns';
import {CompetitorRow} from './CompetitorRow';

export const RESULT_HEADINGS = {
  practice: {Driver: 'name', 'Time · Gap': 'stacked'},
  qualifying: {Driver: 'name', 'Time / Gap': 'stacked'},
  race: {Driver: 'name', 'Time / Gap': 'stacked', Pts: 'narrow'},
};

const behind = result =>
  result.gapMs === null || result.position === 1 ? null : gapText(result.gapMs);

const MAIN_FIGURE = {
  practice: result => durationText(result.timeMs),
  qualifying: result =>
    result.position === 1
      ? durationText(result.q3Ms ?? result.timeMs)
      : behind(result),
  race: raceTimeText,
};

function QualifyingTimes({times}) {
  return (
    <View style={styles.times}>
      {times.map(([part, ms]) => (
        <ThemedText key={part} variant="caption" style={styles.time}>
          <ThemedText variant="tiny" tone="muted">{`${part} `}</ThemedText>
          {durationText(ms)}
        </ThemedText>
      ))}
    </View>
  );
}

export const ResultRow = memo(function ResultRow({result, driver, format}) {
  const figure = MAIN_FIGURE[format](result);
  const gap = format === 'practice' && behind(result);
  const laps = result.laps === null ? null : counted(result.laps, 'lap');
  const status = resultStatusText(result);
  const times =
    format === 'qualifying'
      ? [result.q1Ms, result.q2Ms, result.q3Ms].map((ms, index) => [
          `Q${index + 1}`,
          ms,
        ])
      : [];
  const spokenTimes = times.map(([part, ms]) => `${part} ${durationText(ms)}`);
  return (
    <CompetitorRow
      {...driver}
      position={result.position}
      facts={[
        figure,
        gap,
        laps,
        status,
        ...spokenTimes,
        format === 'race' && counted(result.points, 'point'),
      ]}
      below={times.length > 0 && <QualifyingTimes times={times} />}
    >
      <View style={columns.stacked}>
        {Boolean(figure) && (
          <ThemedText variant="strong">
            {figure}
            {gap && (
              <ThemedText
                variant="caption"
                tone="muted"
              >{` · ${gap}`}</ThemedText>
            )}
          </ThemedText>
        )}
        <ThemedText
          variant="caption"
          tone={status === 'Finished' ? 'muted' : 'bad'}
        >
          {joined(laps, status)}
        </ThemedText>
      </View>
      {format === 'race' && (
        <ThemedText
          variant="number"
          tone={result.points ? 'text' : 'muted'}
          style={columns.narrow}
        >
          {result.points}
        </ThemedText>
      )}
    </CompetitorRow>
  );
});

const styles = StyleSheet.create({
  times: {
    flexBasis: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingLeft: 32,
    paddingTop: 2,
  },
  time: {minWidth: '33%', paddingRight: 6},
});
