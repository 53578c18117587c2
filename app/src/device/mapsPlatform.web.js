export const mapsPlatform = () =>
  /android/i.test(window.navigator.userAgent) ? 'android' : 'ios';
