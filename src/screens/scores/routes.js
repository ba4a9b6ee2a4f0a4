import { HistoryScreen } from './HistoryScreen';
import { ScoreEntryScreen } from './ScoreEntryScreen';

export const scoresRoutes = [
  {
    name: 'ScoreEntry',
    path: 'events/:eventId/scores',
    title: 'Score Entry',
    component: ScoreEntryScreen,
  },
  { name: 'History', path: 'events/:eventId/history', title: 'History', component: HistoryScreen },
];
