import {useIsFocused} from '@react-navigation/native';
import {useSelector} from 'react-redux';

/** Whether this screen is in front and the app is active. */
export function useIsWatched() {
  const inForeground = useSelector(state => state.device.inForeground);
  return useIsFocused() && inForeground;
}
