import Calendar03Icon from '@hugeicons/core-free-icons/Calendar03Icon';
import { EventSetupScreen } from './EventSetupScreen';
import { EventsScreen } from './EventsScreen';
import { OverviewScreen } from './OverviewScreen';

export const eventsRoutes = [
  {
    name: 'Events',
    path: '',
    title: 'Events',
    component: EventsScreen,
    tab: { icon: Calendar03Icon, color: 'indigo' },
  },
  { name: 'NewEvent', path: 'new-event', title: 'Event Setup', component: EventSetupScreen },
  {
    name: 'EventSetup',
    path: 'events/:eventId/setup',
    title: 'Event Setup',
    component: EventSetupScreen,
  },
  { name: 'Overview', path: 'events/:eventId', title: 'Overview', component: OverviewScreen },
];
