import {Platform} from 'react-native';
import {backendUrl} from '../../app.json';
import {resolveBackendAddress} from '../utils/resolveBackendAddress';

export const backendAddress = () =>
  resolveBackendAddress(backendUrl, {
    development: __DEV__,
    platform: Platform.OS,
  });
