import { RoundsScreen } from './RoundsScreen';

export const roundsRoutes = [
  { name: 'Rounds', path: 'events/:eventId/rounds', title: 'Rounds', component: RoundsScreen },
];
