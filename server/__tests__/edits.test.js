import {
  byId,
  finishing,
  resultOf,
  seasonFrom,
  statOf,
} from '../../test/seasons.js';

const STARTER = seasonFrom().reply();
const edited = (...patches) =>
  patches.reduce((season, patch) => season.edit(patch), seasonFrom()).reply();
const raised = reply =>
  reply.sessions
    .filter(session => session.revision > 1)
    .map(session => session.id);
const race = fields => ({sessions: [{id: '2026-italy-race', ...fields}]});
const ITALY = ['fp1', 'fp2', 'fp3', 'q', 'race'].map(
  type => `2026-italy-${type}`,
);

describe('revisions', () => {
  test.each([
    ['a move', race({startUtc: '2026-09-06T14:00:00Z'}), ['2026-italy-race']],
    ['a new length', race({durationMin: 150}), ['2026-italy-race']],
    ['a cancelled session', race({status: 'cancelled'}), ['2026-italy-race']],
    [
      'a cancelled event',
      {events: [{id: '2026-italy', cancelled: true}]},
      ITALY,
    ],
    ['a renamed circuit', {circuits: [{id: 'monza', name: 'Monza'}]}, ITALY],
    [
      'the same time in another zone',
      race({startUtc: '2026-09-06T15:00:00+02:00'}),
      [],
    ],
    ['a new round number', {events: [{id: '2026-italy', round: 30}]}, []],
    ['going live', race({status: 'live'}), []],
  ])('%s', (_name, patch, ids) => {
    expect(raised(edited(patch))).toEqual(ids);
  });

  test('one can be raised by hand, and never falls', () => {
    const revision = (...patches) =>
      byId(edited(...patches).sessions, '2026-italy-race').revision;
    expect(
      revision(race({revision: 2, startUtc: '2026-09-06T14:00:00Z'})),
    ).toBe(2);
    expect(revision(race({revision: 7}), race({revision: 1}))).toBe(7);
    expect(
      revision(race({revision: 7}), race({revision: 1, durationMin: 90})),
    ).toBe(8);
  });
});

test("an event's dates follow its sessions, on the track's calendar", () => {
  expect(byId(STARTER.events, '2026-las-vegas')).toMatchObject({
    startDate: '2026-11-19',
    endDate: '2026-11-21',
  });
  expect(
    byId(edited(race({startUtc: '2026-09-07T10:00:00Z'})).events, '2026-italy')
      .endDate,
  ).toBe('2026-09-07');
});

test('a live race that is put off stops being live', () => {
  const now = Date.parse('2026-09-06T14:00:00Z');
  const season = seasonFrom()
    .edit(race({status: 'live'}), now)
    .edit(race({startUtc: '2026-09-07T10:00:00Z'}), now);
  expect(
    byId(season.reply(now).sessions, '2026-italy-race').status,
  ).toBeUndefined();
});

test("a fans' reply sent back changes nothing, and fixes no status", () => {
  const cancelled = edited({events: [{id: '2026-italy', cancelled: true}]});
  expect(edited(STARTER)).toEqual(STARTER);
  const restored = edited(
    {events: [{id: '2026-italy', cancelled: true}]},
    cancelled,
    {events: [{id: '2026-italy', cancelled: false}]},
  );
  expect(byId(restored.sessions, '2026-italy-race').status).toBeUndefined();
});

describe('results', () => {
  const china = (driverId, fields) => ({
    sessionId: '2026-china-race',
    driverId,
    ...fields,
  });
  const SWAP = {
    results: [
      china('kimi-antonelli', {position: 2}),
      china('george-russell', {position: 1}),
    ],
  };
  const wins = (reply, id) => byId(reply.drivers, id).wins;

  test('new ones finish the session, take team and points, and reach the profiles', () => {
    const reply = edited({
      results: [
        ...finishing('2026-italy-race', [
          'liam-lawson',
          'yuki-tsunoda',
        ]).reverse(),
        ...finishing('2026-italy-q', ['liam-lawson']),
      ],
    });
    expect(
      reply.results.filter(result => result.sessionId === '2026-italy-race'),
    ).toMatchObject([
      {driverId: 'liam-lawson', teamId: 'red-bull', points: 25},
      {driverId: 'yuki-tsunoda', teamId: 'racing-bulls', points: 18},
    ]);
    expect(byId(reply.sessions, '2026-italy-race').status).toBe('finished');
    expect(byId(reply.drivers, 'liam-lawson')).toMatchObject({
      wins: 1,
      poles: 1,
      podiums: 1,
      titles: 0,
    });
    expect(statOf(reply, 'liam-lawson')).toMatchObject({
      points: 68,
      bestFinish: 1,
    });
    expect(byId(reply.teams, 'red-bull').wins).toBe(
      byId(STARTER.teams, 'red-bull').wins + 1,
    );
  });

  test('a correction leaves the others, and points and profiles follow it', () => {
    const reply = edited(SWAP);
    const others = ({results}) =>
      results.filter(
        result => result.sessionId !== '2026-china-race' || result.position > 2,
      );
    expect(others(reply)).toEqual(others(STARTER));
    expect([
      statOf(reply, 'kimi-antonelli').points,
      statOf(reply, 'george-russell').points,
    ]).toEqual([212, 167]);
    expect(wins(reply, 'george-russell')).toBe(
      wins(STARTER, 'george-russell') + 1,
    );
  });

  test('totals repeated unchanged beside a correction still follow it', () => {
    expect(edited({...SWAP, drivers: STARTER.drivers})).toEqual(edited(SWAP));
  });

  test('a disqualification takes the place and the points', () => {
    expect(
      resultOf(
        edited({results: [china('kimi-antonelli', {status: 'DSQ'})]}),
        '2026-china-race',
        'kimi-antonelli',
      ),
    ).toMatchObject({position: null, points: 0});
  });

  test('points that are not from the table are not guessed for a new place', () => {
    expect(() =>
      edited({results: [china('kimi-antonelli', {points: 12.5})]}, SWAP),
    ).toThrow('points must be given with the new place');
  });

  test('a corrected career total is served as written, and goes on counting', () => {
    const correction = {drivers: [{id: 'lando-norris', wins: 50}]};
    expect(wins(edited(correction), 'lando-norris')).toBe(50);
    expect(
      wins(
        edited(correction, {
          results: finishing('2026-italy-race', ['lando-norris']),
        }),
        'lando-norris',
      ),
    ).toBe(51);
  });

  test('a title waits for every race', () => {
    const toCome = STARTER.sessions.filter(
      session => session.type === 'RACE' && !session.status,
    );
    const titles = races =>
      byId(
        edited({
          results: races.flatMap(({id}) => finishing(id, ['kimi-antonelli'])),
        }).drivers,
        'kimi-antonelli',
      ).titles;
    expect([titles(toCome.slice(-1)), titles(toCome)]).toEqual([0, 1]);
  });
});

describe('seats', () => {
  test("a driver's new team takes his seat with him, and leaves his points behind", () => {
    const reply = edited({
      drivers: [{id: 'oliver-bearman', teamId: 'cadillac'}],
    });
    expect([
      byId(reply.teams, 'haas').driverIds,
      byId(reply.teams, 'cadillac').driverIds.at(-1),
    ]).toEqual([['esteban-ocon'], 'oliver-bearman']);
    expect(byId(reply.drivers, 'oliver-bearman').previousTeams).toEqual([
      'Ferrari',
      'Haas',
    ]);
    expect(statOf(reply, 'haas').points).toBe(21);
  });

  test("a team's new line-up moves its drivers", () => {
    const reply = edited({
      teams: [{id: 'cadillac', driverIds: ['sergio-perez', 'oliver-bearman']}],
    });
    expect([
      byId(reply.drivers, 'oliver-bearman').teamId,
      byId(reply.teams, 'haas').driverIds,
    ]).toEqual(['cadillac', ['esteban-ocon']]);
  });
});
