import { ApprovalsScreen } from './ApprovalsScreen';
import { LiveShareScreen } from './LiveShareScreen';

export const liveRoutes = [
  {
    name: 'LiveShare',
    path: 'events/:eventId/live',
    title: 'Live Share',
    component: LiveShareScreen,
  },
  {
    name: 'Approvals',
    path: 'events/:eventId/live/approvals',
    title: 'Approvals',
    component: ApprovalsScreen,
  },
];
