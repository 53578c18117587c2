import FastImage from 'react-native-fast-image';

export function RemoteImage({uri, label, ...imageProps}) {
  return (
    <FastImage
      source={{uri}}
      accessible
      accessibilityRole="image"
      accessibilityLabel={label}
      {...imageProps}
    />
  );
}
