import {StatusBar} from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider, useSelector} from 'react-redux';
import {useKeepCurrent} from './src/hooks/useKeepCurrent';
import {AppNavigator} from './src/navigation/AppNavigator';
import {FirstLaunch} from './src/screens/FirstLaunch';
import {selectContent} from './src/store/selectors/season';

function KeepCurrent() {
  useKeepCurrent();
  return null;
}

function Screens(navigationProps) {
  const hasSeason = useSelector(state => selectContent(state) !== null);
  return hasSeason ? <AppNavigator {...navigationProps} /> : <FirstLaunch />;
}

export function App({store, ...navigationProps}) {
  return (
    <Provider store={store}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar barStyle="dark-content" />
        <KeepCurrent />
        <Screens {...navigationProps} />
      </SafeAreaProvider>
    </Provider>
  );
}
