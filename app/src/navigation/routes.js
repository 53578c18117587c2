/** Each screen's address in the browser version, under the stack in which that address opens. The first is the stack's root. */
export const STACK_PATHS = {
  calendarStack: {
    calendar: '',
    event: 'event/:id',
    circuit: 'circuit/:id',
    results: 'results/:id',
    timing: 'timing/:id',
    missing: '*',
  },
  standingsStack: {standings: 'standings'},
  paddockStack: {paddock: 'drivers', driver: 'driver/:id', team: 'team/:id'},
  infoStack: {
    info: 'info',
    flags: 'info/flags',
    rules: 'info/rules',
    settings: 'info/settings',
    about: 'info/about',
  },
};

export const rootOf = stack => Object.keys(STACK_PATHS[stack])[0];

export const isTabRoot = screen =>
  Object.keys(STACK_PATHS).some(stack => rootOf(stack) === screen);
