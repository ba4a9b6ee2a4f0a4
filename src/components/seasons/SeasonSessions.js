import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import Download04Icon from '@hugeicons/core-free-icons/Download04Icon';
import Flag02Icon from '@hugeicons/core-free-icons/Flag02Icon';
import { useNavigation } from '@react-navigation/native';
import { summarizeSeason } from '../../domain/season/sessions.js';
import { topPlaces } from '../../domain/standings/event.js';
import { sessionsOf } from '../../domain/standings/season.js';
import { countOf, listOf } from '../../domain/text.js';
import { useWhileFocused } from '../../hooks/useWhileFocused';
import { backUpSeason } from '../../store/actions/backups';
import { printSeason } from '../../store/actions/printing';
import { deleteSeason, setSeasonEnded } from '../../store/actions/seasons';
import { useLibrary } from '../../store/library';
import { GridList } from '../common/GridList';
import { Hero } from '../common/Hero';
import { ListGroup, ListRow } from '../common/ListRow';
import { Text } from '../common/Text';
import { lookOf } from '../event/sections';
import { EventCard } from '../events/EventCard';

const SeasonMenu = ({ standing: { season, events, clubPlayers, held } }) => {
  const navigation = useNavigation();

  async function deleteAndLeave() {
    if (await deleteSeason(season.id)) navigation.popTo('Home', { screen: 'Seasons' });
  }

  return (
    <ListGroup>
      {season.ended && held?.length > 0 && (
        <ListRow
          {...lookOf('PrintCentre')}
          title="Print certificates"
          onPress={() => printSeason(season, events, clubPlayers, 'certificates')}
        />
      )}
      <ListRow
        icon={Flag02Icon}
        color="orange"
        title={season.ended ? 'Reopen season' : 'End season'}
        detail={!season.ended && 'Makes the standings final, for certificates'}
        onPress={() => setSeasonEnded(season.id, !season.ended)}
      />
      <ListRow
        icon={Download04Icon}
        color="green"
        title="Back up this season"
        onPress={() => backUpSeason(season.id)}
      />
      <ListRow icon={Delete02Icon} color="red" title="Delete season" onPress={deleteAndLeave} />
    </ListGroup>
  );
};

export const SeasonSessions = ({ standing }) => {
  const { season, rows = [] } = standing;
  const summaries = Object.values(useWhileFocused(useLibrary, (library) => library.summaries));
  const { line, memberCount } = summarizeSeason(season, summaries);
  const leaders = listOf(
    topPlaces(rows, 1).map(({ name }) => name),
    2,
  );
  const hint =
    memberCount > 0
      ? 'Add a session, tick who came, then seat.'
      : 'Add members, and each session starts with them.';
  const header = (
    <Hero art eyebrow={line} title={countOf(memberCount, 'member')}>
      <Text variant="strong" tone="white">
        {leaders ? `${season.ended ? 'Won' : 'Led'} by ${leaders}` : hint}
      </Text>
    </Hero>
  );
  return (
    <GridList
      minWidth={300}
      data={sessionsOf(season, summaries).reverse()}
      keyExtractor={({ id }) => id}
      renderCell={(summary) => <EventCard summary={summary} />}
      header={header}
      footer={<SeasonMenu standing={standing} />}
    />
  );
};
