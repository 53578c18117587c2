import {Dimensions} from 'react-native';
import Orientation from 'react-native-orientation-locker';

// The locker can report the previous orientation on Android, so it only says when to look.
export function isLandscape() {
  const {width, height} = Dimensions.get('window');
  return width > height;
}

export function onTurn(listener) {
  const resizes = Dimensions.addEventListener('change', listener);
  Orientation.addOrientationListener(listener);
  return () => {
    resizes.remove();
    Orientation.removeOrientationListener(listener);
  };
}
