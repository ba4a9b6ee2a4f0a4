import { summarizeSeason } from '../../domain/season/sessions.js';
import { topPlaces } from '../../domain/standings/event.js';
import { sessionsOf } from '../../domain/standings/season.js';
import { countOf, listOf } from '../../domain/text.js';
import { useWhileFocused } from '../../hooks/useWhileFocused';
import { useLibrary } from '../../store/library';
import { GridList } from '../common/GridList';
import { Hero } from '../common/Hero';
import { Text } from '../common/Text';
import { EventCard } from '../events/EventCard';

export const SeasonSessions = ({ seasonData }) => {
  const { season, rows = [] } = seasonData;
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
    />
  );
};
