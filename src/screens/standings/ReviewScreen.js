import { useMemo } from 'react';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { ListGroup, ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { ButtonBar, Screen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { ShowMore } from '../../components/common/ShowMore';
import { lookOf } from '../../components/event/sections';
import { UnsavedScores } from '../../components/scores/UnsavedScores';
import { Podium } from '../../components/standings/Podium';
import { displayName } from '../../domain/event/players.js';
import { finishEvent, hasScores } from '../../domain/event/rounds.js';
import { reviewFindings } from '../../domain/standings/review.js';
import { countOf, listOf } from '../../domain/text.js';
import { useEventNavigation } from '../../hooks/useEventNavigation';
import { useLiveLink } from '../../hooks/useLiveLink';
import { finishEvent as finish } from '../../store/actions/rounds';

const Findings = ({ event, title, items }) => {
  const go = useEventNavigation(event.id);
  const renderRow = ({ playerId, round, table, text }, index) => (
    <ListRow
      key={index}
      title={playerId ? displayName(event, playerId) : `Round ${round}, table ${table}`}
      detail={text}
      onPress={() =>
        playerId ? go.to('PlayerCard', { playerId }) : go.to('ScoreEntry', { round, table })
      }
    />
  );
  return (
    <Section title={title}>
      <ShowMore items={items}>
        {(visibleItems) => <ListGroup>{visibleItems.map(renderRow)}</ListGroup>}
      </ShowMore>
    </Section>
  );
};

const Review = ({ event }) => {
  const go = useEventNavigation(event.id);
  const finished = useMemo(() => finishEvent(event), [event]);
  const findings = useMemo(() => reviewFindings(finished), [finished]);
  const waiting = useLiveLink(event.id)?.waiting ?? 0;
  const unplayed = event.rounds
    .filter(({ cards }) => cards.length === 0)
    .map(({ number }) => number);

  const footer = (
    <ButtonBar>
      <Button label="Finish event" onPress={() => finish(event.id)} />
    </ButtonBar>
  );

  return (
    <Screen title="Before you finish" width="narrow" footer={footer}>
      {findings.length + waiting === 0 && (
        <Notice tone="good" title="Every card is in, and nothing looks wrong" />
      )}
      <UnsavedScores event={event} />
      {waiting > 0 && (
        <Notice
          tone="warning"
          title={`${countOf(waiting, 'submitted card')} waiting for approval`}
          action={{ label: 'Open', run: () => go.to('Approvals') }}
        />
      )}
      {unplayed.length > 0 && (
        <Notice
          title="Finishing early"
          text={`${unplayed.length > 1 ? 'Rounds' : 'Round'} ${listOf(unplayed)} will count for nobody.`}
        />
      )}
      {findings.map((group) => (
        <Findings key={group.title} event={event} {...group} />
      ))}
      <Section title="As it stands">
        <Podium event={finished} />
      </Section>
    </Screen>
  );
};

export const ReviewScreen = ({ event }) =>
  hasScores(event) ? (
    <Review event={event} />
  ) : (
    <Screen title="Before you finish">
      <EmptyState
        {...lookOf('Standings')}
        title="No scores yet"
        text="An event can finish once it has a score."
      />
    </Screen>
  );
