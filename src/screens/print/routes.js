import { PrintCentreScreen } from './PrintCentreScreen';
import { PrintPreviewScreen } from './PrintPreviewScreen';

export const printRoutes = [
  {
    name: 'PrintCentre',
    path: 'events/:eventId/print',
    title: 'Print Centre',
    component: PrintCentreScreen,
  },
  {
    name: 'PrintPreview',
    path: 'events/:eventId/print/:kind',
    title: 'Print preview',
    component: PrintPreviewScreen,
  },
];
