import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsLandscape} from './useIsLandscape';

export function useTabBarHeight() {
  const {bottom} = useSafeAreaInsets();
  return useIsLandscape() ? 44 + bottom : Math.max(74, 54 + bottom);
}
