import {Platform} from 'react-native';

export const mapsPlatform = () => Platform.OS;
