import { useMemo, useState } from 'react';
import { Button } from '../../components/common/Button';
import { Chart } from '../../components/common/Chart';
import { EmptyState } from '../../components/common/EmptyState';
import { Notice } from '../../components/common/Notice';
import { ButtonBar, Screen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { lookOf } from '../../components/event/sections';
import { AdjustmentSheet } from '../../components/scores/AdjustmentSheet';
import { PlayerHeadline } from '../../components/standings/PlayerHeadline';
import { PlayerRound } from '../../components/standings/PlayerRound';
import { playerOf } from '../../domain/event/players.js';
import { eventStandings } from '../../domain/standings/event.js';
import { explainTie, rankByRound, rowSummary } from '../../domain/standings/explain.js';
import { getPlayerRounds } from '../../domain/standings/playerRounds.js';
import { formatPoints, formatRank } from '../../domain/text.js';

const getRankPoints = (event, playerId) =>
  rankByRound(event, playerId)
    .filter(({ rank }) => rank !== null)
    .map((after) => ({ label: `R${after.round}`, value: after.rank, text: formatRank(after) }));

const PlayerCard = ({ event, player }) => {
  const [adjusting, setAdjusting] = useState(false);
  const row = eventStandings(event).find(({ playerId }) => playerId === player.id);
  const ranks = useMemo(() => getRankPoints(event, player.id), [event, player]);
  const rounds = getPlayerRounds(event, player.id);
  const tie = explainTie(event, player.id);

  const footer = rounds.length > 0 && (
    <ButtonBar>
      <Button variant="outline" label="Add a penalty or bonus" onPress={() => setAdjusting(true)} />
    </ButtonBar>
  );

  return (
    <Screen title={player.name} width="narrow" footer={footer}>
      <PlayerHeadline
        row={row}
        detail={`No. ${player.number}\n${rowSummary(event, row)}`}
        figure={formatPoints(row.total)}
        figureName="Total"
      />
      {tie && <Notice text={tie} />}
      {player.fillIn && <Notice text="A fill-in is scored, but not ranked." />}
      {ranks.length > 1 && (
        <Section title="Rank by round">
          <Chart name="Rank by round" points={ranks} lowerIsBetter />
        </Section>
      )}
      {rounds.map((round) => (
        <PlayerRound key={round.number} event={event} {...round} />
      ))}
      {adjusting && (
        <AdjustmentSheet
          event={event}
          playerIds={[player.id]}
          rounds={rounds.map(({ number }) => number)}
          onClose={() => setAdjusting(false)}
        />
      )}
    </Screen>
  );
};

export const PlayerCardScreen = ({ event, route }) => {
  const player = playerOf(event, route.params.playerId);
  if (player) return <PlayerCard event={event} player={player} />;
  return (
    <Screen title="Player">
      <EmptyState
        {...lookOf('Roster')}
        title="Not on the roster"
        text="This player is no longer in the event."
      />
    </Screen>
  );
};
