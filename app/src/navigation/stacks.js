import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {NotFound} from '../components/layout/NotFound';
import {About} from '../screens/About';
import {CircuitGuide} from '../screens/CircuitGuide';
import {DriverProfile} from '../screens/DriverProfile';
import {EventWeekend} from '../screens/EventWeekend';
import {FanSettings} from '../screens/FanSettings';
import {InfoMenu} from '../screens/InfoMenu';
import {LiveTiming} from '../screens/LiveTiming';
import {Paddock} from '../screens/Paddock';
import {RacingFlags} from '../screens/RacingFlags';
import {RuleChanges} from '../screens/RuleChanges';
import {SeasonCalendar} from '../screens/SeasonCalendar';
import {SessionResults} from '../screens/SessionResults';
import {Standings} from '../screens/Standings';
import {TeamProfile} from '../screens/TeamProfile';

const SCREEN_OPTIONS = {headerShown: false};
const PROFILES = {driver: DriverProfile, team: TeamProfile};

function stackOf(screens) {
  const {Navigator, Screen} = createNativeStackNavigator();
  return function TabStack() {
    return (
      <Navigator screenOptions={SCREEN_OPTIONS}>
        {Object.entries(screens).map(([name, component]) => (
          <Screen key={name} name={name} component={component} />
        ))}
      </Navigator>
    );
  };
}

export const STACKS = {
  calendarStack: stackOf({
    calendar: SeasonCalendar,
    event: EventWeekend,
    circuit: CircuitGuide,
    results: SessionResults,
    timing: LiveTiming,
    missing: NotFound,
    ...PROFILES,
  }),
  standingsStack: stackOf({standings: Standings, ...PROFILES}),
  paddockStack: stackOf({paddock: Paddock, ...PROFILES}),
  infoStack: stackOf({
    info: InfoMenu,
    flags: RacingFlags,
    rules: RuleChanges,
    settings: FanSettings,
    about: About,
  }),
};
