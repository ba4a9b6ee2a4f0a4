import { AddPlayersScreen } from './AddPlayersScreen';
import { RosterScreen } from './RosterScreen';

export const rosterRoutes = [
  { name: 'Roster', path: 'events/:eventId/roster', title: 'Roster', component: RosterScreen },
  {
    name: 'AddPlayers',
    path: 'events/:eventId/roster/add',
    title: 'Add players',
    component: AddPlayersScreen,
  },
];
