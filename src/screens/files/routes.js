import { ExportScreen } from './ExportScreen';
import { RecentlyDeletedScreen } from './RecentlyDeletedScreen';
import { RestoreScreen } from './RestoreScreen';

export const filesRoutes = [
  { name: 'Export', path: 'events/:eventId/export', title: 'Export', component: ExportScreen },
  { name: 'Restore', path: 'restore', title: 'Restore', component: RestoreScreen },
  {
    name: 'RecentlyDeleted',
    path: 'settings/deleted',
    title: 'Recently deleted',
    component: RecentlyDeletedScreen,
  },
];
