import {Linking} from 'react-native';
import {mapsLink} from '../utils/mapsLink';
import {mapsPlatform} from './mapsPlatform';

/**
 * Rejects when the place is unusable or no app takes the link. `canOpenURL`
 * is not asked: from Android 11 it can say no with a maps app installed.
 */
export async function showInMaps(place) {
  const link = mapsLink(place, mapsPlatform());
  if (!link) {
    throw new Error('The circuit has no usable coordinates');
  }
  await Linking.openURL(link);
}
