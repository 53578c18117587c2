import {useSyncExternalStore} from 'react';
import {isLandscape, onTurn} from '../device/orientation';

export const useIsLandscape = () => useSyncExternalStore(onTurn, isLandscape);
