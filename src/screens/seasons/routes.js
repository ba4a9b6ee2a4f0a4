import { SEASON_ICON_PROPS } from '../../components/events/SeasonCard';
import { SeasonMissing } from '../../components/seasons/SeasonMissing';
import { useSeasonRecord } from '../../hooks/useSeason';
import { AddMembersScreen } from './AddMembersScreen';
import { ClubPlayersScreen } from './ClubPlayersScreen';
import { SeasonPlayerScreen } from './SeasonPlayerScreen';
import { SeasonScreen } from './SeasonScreen';
import { SeasonSetupScreen } from './SeasonSetupScreen';
import { SeasonsScreen } from './SeasonsScreen';

// Resolves `route.params.seasonId` and passes the season to `Content`.
const withSeason = (Content) =>
  function SeasonRoute(props) {
    const season = useSeasonRecord(props.route.params.seasonId);
    return season ? <Content key={season.id} season={season} {...props} /> : <SeasonMissing />;
  };

export const seasonsRoutes = [
  {
    name: 'Seasons',
    path: 'seasons',
    title: 'Seasons',
    component: SeasonsScreen,
    tab: SEASON_ICON_PROPS,
  },
  { name: 'NewSeason', path: 'seasons/new', title: 'Season Setup', component: SeasonSetupScreen },
  {
    name: 'ClubPlayers',
    path: 'seasons/players',
    title: 'Club players',
    component: ClubPlayersScreen,
  },
  {
    name: 'Season',
    path: 'seasons/:seasonId',
    title: 'Season',
    component: withSeason(SeasonScreen),
  },
  {
    name: 'SeasonSetup',
    path: 'seasons/:seasonId/setup',
    title: 'Season Setup',
    component: withSeason(SeasonSetupScreen),
  },
  {
    name: 'AddMembers',
    path: 'seasons/:seasonId/add',
    title: 'Add members',
    component: withSeason(AddMembersScreen),
  },
  {
    name: 'SeasonPlayer',
    path: 'seasons/:seasonId/player/:clubPlayerId',
    title: 'Member',
    component: withSeason(SeasonPlayerScreen),
  },
];
