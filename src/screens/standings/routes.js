import { PlayerCardScreen } from './PlayerCardScreen';
import { ResultsScreen } from './ResultsScreen';
import { StandingsScreen } from './StandingsScreen';

export const standingsRoutes = [
  {
    name: 'Standings',
    path: 'events/:eventId/standings',
    title: 'Standings',
    component: StandingsScreen,
  },
  {
    name: 'PlayerCard',
    path: 'events/:eventId/standings/player/:playerId',
    title: 'Player',
    component: PlayerCardScreen,
  },
  {
    name: 'Results',
    path: 'events/:eventId/standings/results',
    title: 'Results',
    component: ResultsScreen,
  },
];
