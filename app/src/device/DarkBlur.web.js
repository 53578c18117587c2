import {StyleSheet, View} from 'react-native';

export function DarkBlur() {
  return <View style={[StyleSheet.absoluteFill, styles.blur]} />;
}

const styles = StyleSheet.create({blur: {backdropFilter: 'blur(10px)'}});
