import {Image} from 'react-native';

export function RemoteImage({uri, label, ...imageProps}) {
  return <Image source={{uri}} aria-label={label} {...imageProps} />;
}
