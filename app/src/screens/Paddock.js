import {useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import {EmptyState} from '../components/EmptyState';
import {ListScreen} from '../components/layout/ListScreen';
import {ScreenTitle} from '../components/layout/ScreenTitle';
import {SearchField} from '../components/SearchField';
import {SegmentedChoice} from '../components/SegmentedChoice';
import {PaddockRow} from '../components/tables/PaddockRow';
import {selectPaddock} from '../store/selectors/competitors';
import {matcherFor} from '../utils/search';

const LISTS = {drivers: 'Drivers', teams: 'Teams'};

// A search looks in both lists.
function toItems({raceDrivers, teams, reserves}, list, query) {
  const group = (owner, text, rows) => {
    const shown = query
      ? rows.filter(matcherFor(query))
      : owner === list
      ? rows
      : [];
    return shown.length > 0
      ? [
          {kind: 'label', key: text, text},
          ...shown.map(row => ({key: `${owner} ${row.id}`, row})),
        ]
      : [];
  };
  return [
    ...group('drivers', 'Race drivers', raceDrivers),
    ...group('teams', 'Constructors', teams),
    ...group('drivers', 'Reserve and practice drivers', reserves),
  ];
}

export function Paddock() {
  const paddock = useSelector(selectPaddock);
  const [list, setList] = useState('drivers');
  const [typed, setTyped] = useState('');
  const query = typed.trim();
  const items = useMemo(
    () => toItems(paddock, list, query),
    [paddock, list, query],
  );
  return (
    <ListScreen
      header={
        <ScreenTitle title="Drivers & Teams">
          <SearchField
            label="Search drivers and teams"
            placeholder="Name, code or number"
            value={typed}
            onChange={setTyped}
          />
          {!query && (
            <SegmentedChoice
              label="List"
              options={LISTS}
              value={list}
              onChange={setList}
            />
          )}
        </ScreenTitle>
      }
      items={items}
      renderRow={({row}) => <PaddockRow row={row} />}
      empty={
        query ? (
          <EmptyState
            title={`Nothing matches “${query}”`}
            advice="Try a name, a three-letter code or a car number."
          />
        ) : (
          <EmptyState
            title="No entries yet"
            advice="They appear here when they are announced."
          />
        )
      }
    />
  );
}
