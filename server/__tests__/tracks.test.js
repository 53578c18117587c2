import {backendForTests} from '../../test/backend.js';
import {describeWithRealData, TRACKS_FILE} from '../../test/realData.js';
import {byId} from '../../test/seasons.js';
import {matchTracks} from '../tracks/matchTracks.js';
import {readTracks} from '../tracks/readTracks.js';

// On the equator a hundredth of a degree is 1.112 km, so this lap is 4.448 km.
const square = (name, lng, side = 0.01) => ({
  name,
  line: [
    [0, 0],
    [side, 0],
    [side, side],
    [0, side],
    [0, 0],
  ].map(([x, y]) => [lng + x, y]),
});
const circuit = (lng, fields) => ({
  id: 'ring',
  lat: 0.005,
  lng,
  lengthKm: 4.45,
  ...fields,
});
const match = (one, ...tracks) => matchTracks([one], tracks)[0];

test('a pin within 150 m stays, and one further off moves onto the track', () => {
  expect(match(circuit(9.9987), square('A', 10)).edit).toEqual({
    id: 'ring',
    outline: square('A', 10).line,
  });
  expect(match(circuit(9.9986), square('A', 10)).edit).toMatchObject({
    lat: 0.005,
    lng: 10,
  });
});

test('a distant track is taken only if it is the one of the right length', () => {
  expect(
    match(circuit(9.9), square('Karts', 9.95, 0.002), square('A', 10)).track
      .name,
  ).toBe('A');
  expect(
    match(circuit(9.9), square('Karts', 9.95, 0.002)).track,
  ).toBeUndefined();
  expect(match(circuit(9), square('A', 10)).track).toBeUndefined();
});

test('it never guesses between two tracks, or two circuits', () => {
  expect(match(circuit(10.04), square('A', 10), square('B', 10.1)).reason).toBe(
    'it could be A or B',
  );
  const matches = matchTracks(
    [circuit(10), circuit(10.05, {id: 'other'})],
    [square('A', 10)],
  );
  expect(matches.map(({track, reason}) => track?.name ?? reason)).toEqual([
    'A',
    'A could belong to ring or other',
  ]);
});

test('swapped latitude and longitude are noticed', () => {
  const swapped = square('A', 10).line.map(([lng, lat]) => [lat, lng]);
  expect(match(circuit(10), {name: 'A', line: swapped}).reason).toMatch(
    /look swapped/,
  );
  expect(() =>
    readTracks({
      type: 'LineString',
      coordinates: [
        [35, 136],
        [35.1, 136],
        [35, 136.1],
      ],
    }),
  ).toThrow(/look swapped/);
});

test('polygons and lines in joined parts are read, heights dropped and points passed over', () => {
  const {line} = square('A', 10);
  const geometries = [
    {type: 'Polygon', coordinates: [line.map(point => [...point, 12])]},
    {type: 'MultiLineString', coordinates: [line.slice(0, 3), line.slice(2)]},
    {type: 'Point', coordinates: line[0]},
  ];
  const {tracks, unusable} = readTracks({
    type: 'FeatureCollection',
    features: geometries.map(geometry => ({geometry})),
  });
  expect([
    tracks.map(track => match(circuit(10), track).edit.outline),
    unusable,
  ]).toEqual([[line, line], ['feature 3']]);
  expect(() => readTracks({events: []})).toThrow('has no track lines');
});

describeWithRealData('the tracks command', () => {
  const backend = backendForTests();

  test('restores outlines and moves a misplaced pin, once', async () => {
    const before = await backend.season();
    await backend.edit({
      circuits: [
        {id: 'las-vegas', lat: 36.175, lng: -115.136389},
        ...['madring', 'catalunya'].map(id => ({id, outline: null})),
      ],
    });
    const {stdout} = await backend.run(['tracks', TRACKS_FILE]);
    expect(stdout).toMatch(
      /las-vegas: Las Vegas Street Circuit, outline of \d+ points, pin moved 6\d{3} m/,
    );
    expect(stdout).toMatch(
      /23 of 23 circuits matched, 3 changed.\nTracks that match no circuit: .*Enzo e Dino Ferrari/,
    );
    const {circuits} = await backend.season();
    expect(circuits.map(({outline}) => outline)).toEqual(
      before.circuits.map(({outline}) => outline),
    );
    expect(byId(circuits, 'las-vegas').lat).toBeCloseTo(36.12, 1);
    expect((await backend.run(['tracks', TRACKS_FILE])).stdout).toMatch(
      '0 changed',
    );
  });
});
