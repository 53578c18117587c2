/** By F1DB's constructor id. F1DB itself has no bases. */
export const TEAM_BASES = {
  alpine: 'Enstone, United Kingdom',
  'aston-martin': 'Silverstone, United Kingdom',
  audi: 'Hinwil, Switzerland',
  cadillac: 'Fishers, United States, and Silverstone, United Kingdom',
  ferrari: 'Maranello, Italy',
  haas: 'Kannapolis, United States',
  'kick-sauber': 'Hinwil, Switzerland',
  mclaren: 'Woking, United Kingdom',
  mercedes: 'Brackley, United Kingdom',
  'racing-bulls': 'Faenza, Italy',
  rb: 'Faenza, Italy',
  'red-bull': 'Milton Keynes, United Kingdom',
  williams: 'Grove, United Kingdom',
};
