import {screen} from '@testing-library/react-native';
import Svg, {Text} from 'react-native-svg';
import {describeWithRealData} from '../../test/realData.js';
import {
  f1dbSource,
  RUSSELL_LEVEL_WITH_HAMILTON,
  seasonFrom,
} from '../../test/seasons.js';
import {launch, rows, sees, tap, turnSideways} from './support/app';
import {standInBackend} from './support/standInBackend';

const table = () => rows(/^Position /);
const namesAndPoints = () =>
  table()
    .map(row => row.split('|'))
    .map(cells => `${cells[1].split(' ').at(-1)} ${parseFloat(cells[2])}`);
const ofYear = year => ({
  backend: standInBackend(seasonFrom(f1dbSource(year))),
  now: '2027-01-06T12:00:00Z',
});

/** The texts of each row's drawing. */
const matrixRows = () =>
  screen
    .UNSAFE_getAllByType(Svg)
    .map(svg =>
      svg.findAllByType(Text).map(text => String(text.props.children)),
    )
    .filter(cells => cells.length > 0);

describe('Session Results', () => {
  test('China 2026: times, gaps, a lapped car and four that did not start', async () => {
    await launch('/results/2026-china-race');
    expect(rows(/Antonelli|Russell|Lawson|Sainz/)).toEqual([
      '1|Kimi Antonelli|1:33:15.607|25|Mercedes · 56 laps · Finished',
      '2|George Russell|+5.515|18|Mercedes · 56 laps · Finished',
      '7|Liam Lawson|+1:20.588|6|Racing Bulls · 56 laps · Finished',
      '9|Carlos Sainz Jr.|+1 lap|2|Williams · 55 laps · Finished',
    ]);
    expect(
      rows(/DNS/).map(row => /^–\|[^|]+\|–\|0\|\w+ · DNS$/.test(row)),
    ).toEqual([true, true, true, true]);
  });

  test.each([
    [
      'retired but classified',
      'great-britain-race',
      /Verstappen/,
      '20|Max Verstappen|–|0|Red Bull · 46 laps · DNF',
    ],
    [
      'running but not classified',
      'australia-race',
      /Stroll/,
      '–|Lance Stroll|+15 laps|0|Aston Martin · 43 laps · NC',
    ],
    [
      'disqualified from qualifying',
      'miami-q',
      /Hadjar/,
      '–|Isack Hadjar|Red Bull · DSQ|Q1 1:29.324 Q2 1:28.941 Q3 1:28.789',
    ],
    [
      'a shortened race',
      'canada-race',
      /^Position 1,/,
      expect.stringContaining(' · 68 laps · Finished'),
    ],
    [
      'practice',
      'china-fp1',
      /Antonelli/,
      '2|Kimi Antonelli|1:32.861|+0.120|Mercedes · 30 laps · Finished',
    ],
    [
      'sprint qualifying',
      'china-sq',
      /Russell/,
      '1|George Russell|1:31.520|Mercedes · 13 laps · Finished|Q1 1:33.030 Q2 1:32.241 Q3 1:31.520',
    ],
  ])('%s', async (_name, session, who, row) => {
    await launch(`/results/2026-${session}`);
    expect(rows(who)).toEqual([row]);
  });
});

describe('Standings', () => {
  test('after round 11 of 2026', async () => {
    await launch('/standings');
    expect(table()[0]).toBe('1|Kimi Antonelli|219 pts|Mercedes · 6 wins');
    expect(namesAndPoints().slice(1, 6)).toEqual([
      'Hamilton 169',
      'Russell 160',
      'Leclerc 138',
      'Norris 128',
      'Verstappen 109',
    ]);
    expect(namesAndPoints().slice(-3)).toEqual([
      'Stroll 0',
      'Bottas 0',
      'Pérez 0',
    ]);
    expect(rows(/Lawson/)).toEqual(['9|Liam Lawson|43 pts|Red Bull · 0 wins']);
    await tap('Constructors');
    expect(namesAndPoints()).toEqual([
      'Mercedes 379',
      'Ferrari 307',
      'McLaren 220',
      'Bull 177',
      'Bulls 66',
      'Alpine 61',
      'Haas 21',
      'Audi 12',
      'Williams 11',
      'Martin 1',
      'Cadillac 0',
    ]);
    await tap(/Ferrari/);
    expect(sees('Maranello, Italy')).toBe(true);
  });

  test('acceptance 12: of two tied drivers, the one with more wins ranks higher', async () => {
    await launch('/standings', {
      backend: standInBackend(seasonFrom().edit(RUSSELL_LEVEL_WITH_HAMILTON)),
    });
    expect(table().slice(1, 3)).toEqual([
      '2|George Russell|169 pts|Mercedes · 2 wins',
      '3|Lewis Hamilton|169 pts|Ferrari · 1 win',
    ]);
  });

  test.each([
    ['2026-08-01T00:00:00Z', [], 'After round 11 of 23'],
    [
      '2026-08-22T20:00:00Z',
      ['2026-netherlands-sprint'],
      'After round 11 of 23 and the sprint of round 12',
    ],
    [
      '2026-09-07T00:00:00Z',
      ['2026-italy-race'],
      'After round 13 of 23. Some earlier results not yet available',
    ],
  ])(
    'on %s with results for %j it says "%s"',
    async (now, sessionIds, text) => {
      const results = sessionIds.map(sessionId => ({
        sessionId,
        driverId: 'lando-norris',
        position: 1,
      }));
      await launch('/standings', {
        now,
        backend: standInBackend(seasonFrom().edit({results})),
      });
      expect(sees(text)).toBe(true);
    },
  );
});

async function expectMatrixToMatchPortrait(options, rounds) {
  await launch('/standings', options);
  const points = table().map(row => row.split('|')[2].split(' ')[0]);
  expect(sees(/Turn your phone/)).toBe(true);
  await turnSideways();
  expect(matrixRows().map(cells => [cells.length - 1, cells.at(-1)])).toEqual(
    points.map(total => [rounds, total]),
  );
}

describe('the matrix', () => {
  test('acceptance 9: a cell for each driver and completed round, and the portrait totals', async () => {
    await expectMatrixToMatchPortrait({}, 11);
    expect(matrixRows()[4]).toEqual([
      '5',
      'DNS',
      '5',
      '2',
      'DNF',
      'DNF',
      '3',
      '7',
      '4',
      '7',
      '1',
      '128',
    ]);
    expect(
      screen.getByLabelText(
        /^Position 5, Norris, 128 points, round 1: 5, round 2: DNS/,
      ),
    ).toBeTruthy();
  });

  test('a cancelled round has no column', () =>
    expectMatrixToMatchPortrait(
      {
        backend: standInBackend(
          seasonFrom().edit({events: [{id: '2026-japan', cancelled: true}]}),
        ),
      },
      10,
    ));

  test('with no results it says so', async () => {
    await launch('/standings', {
      backend: Object.assign(standInBackend(), {
        tamper: reply => ({...reply, results: []}),
      }),
    });
    await turnSideways();
    expect(sees('No race results yet')).toBe(true);
  });
});

describeWithRealData('earlier seasons', () => {
  test.each([2024, 2025])("the matrix of %d has the portrait's totals", year =>
    expectMatrixToMatchPortrait(ofYear(year), 24),
  );

  test('the final standings of 2025, with their ties', async () => {
    await launch('/standings', ofYear(2025));
    expect(namesAndPoints().slice(0, 3)).toEqual([
      'Norris 423',
      'Verstappen 421',
      'Piastri 410',
    ]);
    expect(namesAndPoints().filter(row => / (51|38|33|0)$/.test(row))).toEqual([
      'Hülkenberg 51',
      'Hadjar 51',
      'Lawson 38',
      'Ocon 38',
      'Stroll 33',
      'Tsunoda 33',
      'Colapinto 0',
      'Doohan 0',
    ]);
    await tap('Constructors');
    expect(namesAndPoints().slice(0, 4)).toEqual([
      'McLaren 833',
      'Mercedes 469',
      'Bull 451',
      'Ferrari 398',
    ]);
  });

  test('Norris retired but was classified 18th in Canada 2025', async () => {
    await launch('/results/2025-canada-race', ofYear(2025));
    expect(rows(/Norris/)).toEqual([
      '18|Lando Norris|–|0|McLaren · 66 laps · DNF',
    ]);
  });
});
