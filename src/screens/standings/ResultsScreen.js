import { useMemo } from 'react';
import { Button } from '../../components/common/Button';
import { ListGroup, ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { ButtonBar, Screen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { lookOf } from '../../components/event/sections';
import { StandingsPanel } from '../../components/standings/EventTable';
import { Podium, ShowWinnersButton } from '../../components/standings/Podium';
import { displayName } from '../../domain/event/players.js';
import { sidePrizes } from '../../domain/standings/prizes.js';
import { listOf } from '../../domain/text.js';
import { useEventNavigation } from '../../hooks/useEventNavigation';
import { backUpEvent } from '../../store/actions/backups';
import { ReviewScreen } from './ReviewScreen';

const Results = ({ event }) => {
  const go = useEventNavigation(event.id);
  const prizes = useMemo(() => sidePrizes(event), [event]);
  const formatNames = (playerIds) =>
    listOf(
      playerIds.map((id) => displayName(event, id)),
      6,
    );

  const footer = (
    <ButtonBar>
      <ShowWinnersButton event={event} />
      <Button
        label="Print certificates"
        onPress={() => go.to('PrintPreview', { kind: 'certificates' })}
      />
    </ButtonBar>
  );

  return (
    <Screen title="Results" width="narrow" footer={footer} aside={<StandingsPanel event={event} />}>
      <Podium event={event} />
      {!event.practice && (
        <Notice
          title="Keep a copy"
          text="A browser or a lost device can take its events with it."
          action={{ label: 'Back up', run: () => backUpEvent(event.id) }}
        />
      )}
      <ListGroup>
        <ListRow
          {...lookOf('Standings')}
          title="Full standings"
          onPress={() => go.to('Standings')}
        />
      </ListGroup>
      {prizes.length > 0 && (
        <Section title="Side prizes">
          <ListGroup>
            {prizes.map(({ title, playerIds, figure }) => (
              <ListRow key={title} title={formatNames(playerIds)} detail={`${title} · ${figure}`} />
            ))}
          </ListGroup>
        </Section>
      )}
    </Screen>
  );
};

export const ResultsScreen = ({ event }) =>
  event.state === 'finished' ? <Results event={event} /> : <ReviewScreen event={event} />;
