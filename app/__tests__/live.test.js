import {MINUTE} from '../../core/time.js';
import {
  finishing,
  hamiltonBehindBy,
  running,
  seasonFrom,
} from '../../test/seasons.js';
import {launch, rows, sees, setAppState, tap, wait} from './support/app';
import {standInBackend} from './support/standInBackend';

const IN_THE_RACE = '2026-09-06T13:30:00Z';
const ORDER = ['lewis-hamilton', 'kimi-antonelli'];
const NEEDS_CONNECTION = 'Live data needs a connection';

function openLive({
  edit = {},
  liveRows = running(ORDER),
  session = '2026-italy-race',
  now = IN_THE_RACE,
} = {}) {
  const stamped = liveRows.map(row => ({...row, updatedAt: now}));
  return launch(`/timing/${session}`, {
    now,
    backend: Object.assign(standInBackend(seasonFrom().edit(edit)), {
      liveRows: stamped,
    }),
  });
}

const leaders = () => rows(/^Position [12], (Lewis|Kimi).* pts/);

test('the running order, with gaps and the lap counter, then both tables', async () => {
  await openLive();
  expect(rows(/^Position/).slice(0, 2)).toEqual([
    '1|Lewis Hamilton|Leader|Ferrari',
    '2|Kimi Antonelli|+1.500|Mercedes',
  ]);
  expect(rows(/^Position \d, (Mercedes|Ferrari)/)).toEqual([
    '1|Mercedes|–|+18|397 pts',
    '2|Ferrari|–|+25|332 pts',
  ]);
  expect(sees('Live · Lap 12 of 53')).toBe(true);
});

// A win gains seven points on second place.
test.each([
  [
    10,
    [
      '1|Kimi Antonelli|–|+18|237 pts|Mercedes',
      '2|Lewis Hamilton|–|+25|234 pts|Ferrari',
    ],
  ],
  [
    4,
    [
      '1|Lewis Hamilton|▲1|+25|240 pts|Ferrari',
      '2|Kimi Antonelli|▼1|+18|237 pts|Mercedes',
    ],
  ],
])(
  'acceptance 8: running first from %d points behind the leader, who runs second',
  async (behind, table) => {
    await openLive({edit: hamiltonBehindBy(behind)});
    expect([leaders(), sees("Drivers' standings · Provisional")]).toEqual([
      table,
      true,
    ]);
  },
);

test('a sprint uses the sprint table', async () => {
  await openLive({
    session: '2026-netherlands-sprint',
    now: '2026-08-22T10:20:00Z',
  });
  expect(leaders()).toEqual([
    '1|Kimi Antonelli|–|+7|226 pts|Mercedes',
    '2|Lewis Hamilton|–|+8|177 pts|Ferrari',
  ]);
});

test('acceptance 7: with no connection the rows go and the screen says why, until it is back', async () => {
  const {backend} = await openLive();
  backend.failure = 'Network Error';
  await wait(10000);
  expect([sees(NEEDS_CONNECTION), rows(/^Position/)]).toEqual([true, []]);
  backend.failure = null;
  await wait(10000);
  expect([sees(NEEDS_CONNECTION), leaders().length]).toEqual([false, 2]);
});

test('results that arrive while it is open count once, end the polling and are not provisional', async () => {
  const {backend} = await openLive();
  backend.season.edit({
    results: finishing('2026-italy-race', [...ORDER].reverse()),
  });
  await wait(MINUTE);
  expect([leaders(), sees(/Provisional/)]).toEqual([
    [
      '1|Kimi Antonelli|–|+25|244 pts|Mercedes',
      '2|Lewis Hamilton|–|+18|187 pts|Ferrari',
    ],
    false,
  ]);
  backend.getLive.mockClear();
  await wait(MINUTE);
  expect(backend.getLive).not.toHaveBeenCalled();
});

test('a session that the operator finishes ends the polling too', async () => {
  const {backend} = await openLive();
  backend.season.edit({
    sessions: [{id: '2026-italy-race', status: 'finished'}],
  });
  await wait(MINUTE);
  backend.getLive.mockClear();
  await wait(MINUTE);
  expect([
    backend.getLive.mock.calls.length,
    sees(/Provisional/),
    leaders().length,
  ]).toEqual([0, false, 2]);
});

test('it polls every ten seconds, and only while it is in front and the app is active', async () => {
  const {backend} = await openLive();
  const pollsIn = async ms => {
    backend.getLive.mockClear();
    await wait(ms);
    return backend.getLive.mock.calls.length;
  };
  expect(await pollsIn(30000)).toBe(3);
  await setAppState('background');
  expect(await pollsIn(30000)).toBe(0);
  await setAppState('active');
  expect(await pollsIn(10000)).toBe(1);
  await tap('Standings');
  expect(await pollsIn(30000)).toBe(0);
  await tap('Calendar');
  await tap('Back');
  expect(await pollsIn(30000)).toBe(0);
});

test('a slow answer is never overlapped', async () => {
  const {backend} = await openLive();
  backend.getLive.mockClear().mockImplementation(() => new Promise(() => {}));
  await wait(25000);
  await tap('Standings');
  await tap('Calendar');
  expect(backend.getLive).toHaveBeenCalledTimes(1);
});

test('it says when there are no rows yet, and how old they are when the feed stalls', async () => {
  await openLive({liveRows: []});
  expect(sees('No live data yet')).toBe(true);
  await openLive();
  expect(sees(/^Last updated/)).toBe(false);
  await wait(45000);
  expect(sees('Last updated 45 seconds ago')).toBe(true);
});

test('a session that starts after its planned end is picked up, and is provisional', async () => {
  const {backend} = await openLive({liveRows: [], now: '2026-09-06T16:00:00Z'});
  backend.season.edit({sessions: [{id: '2026-italy-race', status: 'live'}]});
  backend.liveRows = running(ORDER, 1);
  await wait(10000);
  expect([
    sees('Live · Lap 1 of 53'),
    sees("Drivers' standings · Provisional"),
  ]).toEqual([true, true]);
});
