// Android's emulator reaches the computer that it runs on under this address.
const EMULATOR_HOST = '10.0.2.2';

/** Null where a release build has no HTTPS address, so that nothing is fetched in the clear. */
export function resolveBackendAddress(setting, {development, platform}) {
  const address = setting.trim().replace(/\/+$/, '');
  if (!development) {
    return /^https:\/\//i.test(address) ? address : null;
  }
  return (
    address ||
    `http://${platform === 'android' ? EMULATOR_HOST : '127.0.0.1'}:3000`
  );
}
