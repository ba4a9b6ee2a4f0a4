// Addresses in a browser. They sit after "?", as in /?/events/<id>/rounds, so that a reload works on
// any static server with no rewrite rule.
import { getPathFromState, getStateFromPath } from '@react-navigation/native';
import { Platform } from 'react-native';
import { PUSHED, TABS } from './routes';

const parse = { round: Number, table: Number };

const pathsOf = (routes) =>
  Object.fromEntries(routes.map(({ name, path }) => [name, { path, parse }]));

// Left in, a route's `path` would be put back in the address bar without its "?".
const withoutPaths = (routes) =>
  routes.map(({ path, state, ...route }) =>
    state ? { ...route, state: { ...state, routes: withoutPaths(state.routes) } } : route,
  );

function stateAt(address, options) {
  const path = address.includes('?/') ? address.slice(address.indexOf('?/') + 1) : '/';
  const state = getStateFromPath(path, options);
  if (!state) return undefined;
  const routes = withoutPaths(state.routes);
  const { name, params } = routes.at(-1);
  // So that Back from a reloaded screen leads to its event.
  if (params?.eventId && name !== 'Overview') {
    routes.splice(-1, 0, { name: 'Overview', params: { eventId: params.eventId } });
  }
  return { routes };
}

export const linking = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: {
    initialRouteName: 'Home',
    screens: { Home: { screens: pathsOf(TABS) }, ...pathsOf(PUSHED) },
  },
  getStateFromPath: stateAt,
  getPathFromState(state, options) {
    const path = getPathFromState(state, options);
    return path === '/' ? path : `/?${path}`;
  },
};
