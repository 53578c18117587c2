/**
 * A point on the track, for each circuit that F1DB places over 150 m from it.
 * Checked against the centre lines of bacinger/f1-circuits.
 */
export const CHECKED_PINS = {
  hungaroring: {lat: 47.5803, lng: 19.2459},
  jeddah: {lat: 21.6311, lng: 39.1051},
  'las-vegas': {lat: 36.1099, lng: -115.1612},
  miami: {lat: 25.9591, lng: -80.2374},
  monza: {lat: 45.619, lng: 9.2812},
  'spa-francorchamps': {lat: 50.4443, lng: 5.965},
};

/** By F1DB's circuit id. F1DB itself has no zones. */
export const TIME_ZONES = {
  austin: 'America/Chicago',
  bahrain: 'Asia/Bahrain',
  baku: 'Asia/Baku',
  catalunya: 'Europe/Madrid',
  hungaroring: 'Europe/Budapest',
  imola: 'Europe/Rome',
  interlagos: 'America/Sao_Paulo',
  istanbul: 'Europe/Istanbul',
  jeddah: 'Asia/Riyadh',
  'las-vegas': 'America/Los_Angeles',
  lusail: 'Asia/Qatar',
  madring: 'Europe/Madrid',
  'marina-bay': 'Asia/Singapore',
  melbourne: 'Australia/Melbourne',
  'mexico-city': 'America/Mexico_City',
  miami: 'America/New_York',
  monaco: 'Europe/Monaco',
  montreal: 'America/Toronto',
  monza: 'Europe/Rome',
  portimao: 'Europe/Lisbon',
  sepang: 'Asia/Kuala_Lumpur',
  shanghai: 'Asia/Shanghai',
  silverstone: 'Europe/London',
  'spa-francorchamps': 'Europe/Brussels',
  spielberg: 'Europe/Vienna',
  suzuka: 'Asia/Tokyo',
  'yas-marina': 'Asia/Dubai',
  zandvoort: 'Europe/Amsterdam',
};
