import { boardRoutes } from '../screens/board/routes';
import { eventsRoutes } from '../screens/events/routes';
import { filesRoutes } from '../screens/files/routes';
import { liveRoutes } from '../screens/live/routes';
import { plusRoutes } from '../screens/plus/routes';
import { printRoutes } from '../screens/print/routes';
import { rosterRoutes } from '../screens/roster/routes';
import { roundsRoutes } from '../screens/rounds/routes';
import { scoresRoutes } from '../screens/scores/routes';
import { seasonsRoutes } from '../screens/seasons/routes';
import { settingsRoutes } from '../screens/settings/routes';
import { standingsRoutes } from '../screens/standings/routes';

/**
 * Every screen: `{ name, path, title, component }`. A path with `:eventId` hands its component the
 * open `event`. `tab: { icon }` makes it a tab, in this order, and `fullScreen` hides the rail.
 */
export const ROUTES = [
  ...eventsRoutes,
  ...rosterRoutes,
  ...roundsRoutes,
  ...scoresRoutes,
  ...standingsRoutes,
  ...boardRoutes,
  ...seasonsRoutes,
  ...printRoutes,
  ...filesRoutes,
  ...plusRoutes,
  ...liveRoutes,
  ...settingsRoutes,
];

export const TABS = ROUTES.filter(({ tab }) => tab);

export const PUSHED = ROUTES.filter(({ tab }) => !tab);

export const routeNamed = (name) => ROUTES.find((route) => route.name === name);
