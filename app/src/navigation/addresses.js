import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
} from '@react-navigation/native';
import {rootOf, STACK_PATHS} from './routes';

// A profile can be in any stack but has one address, so addresses are matched without the stacks.
const FLAT = {screens: Object.assign({}, ...Object.values(STACK_PATHS))};

/** The navigation state that shows the screen at `path`, above its stack's root. */
export function stateAt(path) {
  const route = getStateFromPath(path, FLAT)?.routes[0] ?? {name: 'missing'};
  const stack = Object.keys(STACK_PATHS).find(
    name => route.name in STACK_PATHS[name],
  );
  const routes =
    route.name === rootOf(stack) ? [route] : [{name: rootOf(stack)}, route];
  return {routes: [{name: stack, state: {index: routes.length - 1, routes}}]};
}

export function pathOf(state) {
  const {name, params, path} = findFocusedRoute(state);
  // A tab that has not been drawn yet has no screen of its own.
  return name === 'missing'
    ? path ?? '/'
    : getPathFromState(
        {routes: [{name: name in STACK_PATHS ? rootOf(name) : name, params}]},
        FLAT,
      );
}
