export const SYNC_GROUPS = [
  {id: 'practice', name: 'Practice'},
  {id: 'qualifying', name: 'Qualifying', detail: 'Sprint qualifying too'},
  {id: 'sprint', name: 'Sprint'},
  {id: 'race', name: 'Race'},
];

export const LONGEST_ALERT_MINUTES = 120;
