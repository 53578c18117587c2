import {fireEvent, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {running, seasonFrom} from '../../test/seasons.js';
import {launch, rows, sees, tap, turnSideways, wait} from './support/app';
import {phone} from './support/phone';
import {standInBackend} from './support/standInBackend';

const listed = () =>
  screen
    .queryAllByLabelText(/^Favourite: /)
    .map(star =>
      (star.props.accessibilityLabel ?? star.props['aria-label']).slice(
        'Favourite: '.length,
      ),
    );
const figures = () => rows(/^[A-Z][a-z ]+: [\d–]/);

describe('Drivers & Teams', () => {
  test.each([
    ['perez', ['Sergio Pérez']],
    ['HULK', ['Nico Hülkenberg']],
    ['ham', ['Lewis Hamilton']],
    [' 44 ', ['Lewis Hamilton']],
    ['1', ['Lando Norris']],
    ['norris lando', ['Lando Norris']],
    ['bull', ['Racing Bulls', 'Red Bull']],
    ['(*', []],
  ])('a search for %p finds %j', async (query, names) => {
    await launch('/drivers');
    fireEvent.changeText(
      screen.getByLabelText('Search drivers and teams'),
      query,
    );
    await wait();
    expect([listed().sort(), sees(/^Nothing matches/)]).toEqual([
      names,
      names.length === 0,
    ]);
  });

  test('reserves come after the race drivers, who include those with only a seat or only points', async () => {
    await launch('/drivers');
    expect(listed().slice(0, 23)).toEqual(
      expect.arrayContaining([
        'Isack Hadjar',
        'Yuki Tsunoda',
        'Max Verstappen',
      ]),
    );
    expect(listed().slice(23)).toEqual(
      expect.arrayContaining(['Paul Aron', 'Jak Crawford']),
    );
    await tap('Teams');
    expect(listed()).toHaveLength(11);
  });

  test("a driver's profile has every field, and statistics for each season", async () => {
    await launch('/driver/lewis-hamilton');
    const facts = [
      'No. 44 · HAM',
      'Ferrari',
      'British',
      '7 January 1985',
      'McLaren, Mercedes',
    ];
    expect(facts.filter(sees)).toEqual(facts);
    expect(figures().slice(0, 6)).toEqual([
      'Titles|7',
      'Wins|106',
      'Podiums|207',
      'Poles|104',
      'Starts|391',
      'Points|169',
    ]);
    await tap('2021');
    expect(figures().slice(5)).toEqual([
      'Points|387.5',
      'Starts|22',
      'Wins|8',
      'Podiums|17',
      'Poles|5',
      'Best finish|1',
    ]);
  });

  test("a team's profile has every field, and leads to its drivers", async () => {
    await launch('/team/red-bull');
    const facts = [
      'Milton Keynes, United Kingdom',
      'RB22',
      'Pirelli',
      '2005',
      'Liam Lawson',
      'Max Verstappen',
    ];
    expect([facts.filter(sees), sees(/^Red Bull Ford/), figures()[0]]).toEqual([
      facts,
      true,
      'Titles|6',
    ]);
    await tap(/^Liam Lawson/);
    expect(sees('No. 30 · LAW')).toBe(true);
  });
});

describe('favourites', () => {
  const highlighted = () => rows(/, favourite/).map(row => row.split('|')[1]);

  test('acceptance 11: a star survives a restart, and unstarring removes it', async () => {
    await launch('/drivers');
    await tap('Favourite: Lando Norris');
    await launch('/driver/lando-norris');
    expect(screen.getByLabelText('Favourite: Lando Norris')).toBeChecked();
    await tap('Favourite: Lando Norris');
    await launch('/drivers');
    expect(screen.getByLabelText('Favourite: Lando Norris')).not.toBeChecked();
  });

  test('they stand out in results, Live, standings and the matrix', async () => {
    await launch('/drivers');
    await tap('Favourite: Lando Norris');
    await tap('Teams');
    await tap('Favourite: Haas');
    await launch('/results/2026-china-q');
    expect(highlighted()).toEqual(['Lando Norris']);
    await launch('/timing/2026-italy-race', {
      backend: Object.assign(standInBackend(), {
        liveRows: running(['lando-norris']),
      }),
    });
    expect(highlighted()).toEqual(['Lando Norris', 'Lando Norris', 'Haas']);
    await launch('/standings');
    expect(highlighted()).toEqual(['Lando Norris']);
    await turnSideways();
    expect(highlighted()).toEqual(['Norris']);
  });

  test('a star that cannot be saved is reported', async () => {
    await launch('/drivers');
    phone.trouble = name => (name === 'writeFile' ? 'fail' : undefined);
    await tap('Favourite: Lando Norris');
    expect(sees(/^Could not save your favourites/)).toBe(true);
  });
});

describe('Info', () => {
  test("a flag's name is readable on its colour", async () => {
    await launch('/info/flags');
    expect(screen.getByText('Yellow')).toHaveStyle({color: '#000000'});
    expect(screen.getByText('Black')).toHaveStyle({color: '#ffffff'});
  });

  test('markdown runs nothing, loads nothing, and opens only https links', async () => {
    const bodyMarkdown =
      'Article 3(c) <script>alert(1)</script>\n\n![a wing](https://example.org/wing.png)\n\n[safe](https://example.org/a) [plain](http://example.org) [call](tel:123)';
    await launch('/info/rules', {
      backend: standInBackend(
        seasonFrom().edit({ruleTopics: [{id: '2026-fuel', bodyMarkdown}]}),
      ),
    });
    expect([
      sees('Article 3(c) <script>alert(1)</script>'),
      sees('a wing'),
      sees('Technical'),
      sees('Sporting'),
    ]).toEqual([true, true, true, true]);
    expect(
      screen.root.findAll(node => node.props.source !== undefined),
    ).toHaveLength(0);
    ['safe', 'plain', 'call'].forEach(text =>
      fireEvent.press(screen.getByText(text)),
    );
    expect(Linking.openURL.mock.calls).toEqual([['https://example.org/a']]);
  });

  test('About says what the app is not, and whom it owes', async () => {
    await launch('/info');
    await tap('About');
    expect(
      [
        /unofficial and not affiliated/,
        /No user data is collected/,
        /F1DB/,
      ].map(sees),
    ).toEqual([true, true, true]);
  });
});
