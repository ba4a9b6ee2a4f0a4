import PlusSignIcon from '@hugeicons/core-free-icons/PlusSignIcon';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Grid } from '../../components/common/Layout';
import { ListGroup, ListRow } from '../../components/common/ListRow';
import { ButtonBar, Screen } from '../../components/common/Screen';
import { lookOf } from '../../components/event/sections';
import { SEASON_ICON_PROPS, SeasonCard } from '../../components/events/SeasonCard';
import { summarizeSeason } from '../../domain/season/sessions.js';
import { countOf } from '../../domain/text.js';
import { useWhileFocused } from '../../hooks/useWhileFocused';
import { useClub } from '../../store/club';
import { useLibrary } from '../../store/library';

export const SeasonsScreen = ({ navigation }) => {
  const seasons = useClub((club) => club.seasons);
  const clubPlayerCount = useClub((club) => club.clubPlayers.length);
  const summaries = Object.values(useWhileFocused(useLibrary, (library) => library.summaries));
  const newSeasonButton = (
    <Button
      icon={PlusSignIcon}
      label="New season"
      onPress={() => navigation.navigate('NewSeason')}
    />
  );
  return (
    <Screen title="Seasons" footer={seasons.length > 0 && <ButtonBar>{newSeasonButton}</ButtonBar>}>
      {seasons.length > 0 ? (
        <Grid minWidth={300}>
          {[...seasons].reverse().map((season) => (
            <SeasonCard key={season.id} summary={summarizeSeason(season, summaries)} />
          ))}
        </Grid>
      ) : (
        <EmptyState
          {...SEASON_ICON_PROPS}
          title="Run a league"
          text="A season keeps your members and adds up their sessions, week after week."
        >
          {newSeasonButton}
        </EmptyState>
      )}
      {clubPlayerCount > 0 && (
        <ListGroup>
          <ListRow
            {...lookOf('Roster')}
            title="Club players"
            detail={`${countOf(clubPlayerCount, 'person', 'people')} across your events`}
            onPress={() => navigation.navigate('ClubPlayers')}
          />
        </ListGroup>
      )}
    </Screen>
  );
};
