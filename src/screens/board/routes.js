import { BoardControlsScreen } from './BoardControlsScreen';
import { BoardScreen } from './BoardScreen';
import { MessagesScreen } from './MessagesScreen';

export const boardRoutes = [
  {
    name: 'BoardControls',
    path: 'events/:eventId/board',
    title: 'Wall Board',
    component: BoardControlsScreen,
  },
  {
    name: 'Board',
    path: 'events/:eventId/board/show',
    title: 'Wall Board',
    component: BoardScreen,
    fullScreen: true,
  },
  {
    name: 'Messages',
    path: 'events/:eventId/messages',
    title: 'Messages',
    component: MessagesScreen,
  },
];
