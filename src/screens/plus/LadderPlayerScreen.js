import { Chart } from '../../components/common/Chart';
import { EmptyState } from '../../components/common/EmptyState';
import { ListGroup, ListRow } from '../../components/common/ListRow';
import { Points } from '../../components/common/Points';
import { Screen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { PLUS_FEATURES } from '../../components/plus/features';
import { PlayerHeadline } from '../../components/standings/PlayerHeadline';
import { formatDay } from '../../domain/dates.js';
import {
  formatChange,
  getLadderRows,
  getRatingHistory,
  INITIAL_RATING,
} from '../../domain/plus/ladder.js';
import { countOf } from '../../domain/text.js';
import { useAccount } from '../../store/plus/account';

export const LadderPlayerScreen = ({ route }) => {
  const ladder = useAccount((account) => account.ladder);
  const row = ladder && getLadderRows(ladder).find(({ id }) => id === route.params.clubPlayerId);
  if (!row) {
    return (
      <Screen title="Player">
        <EmptyState
          {...PLUS_FEATURES.ladder.iconProps}
          title="Not on the ladder"
          text="None of this player’s events has been sent."
        />
      </Screen>
    );
  }
  const history = getRatingHistory(ladder, row);
  const chartPoints = [
    { label: 'Start', value: INITIAL_RATING },
    ...history.map(({ date, rating }) => ({ label: formatDay(date, 'MMM d'), value: rating })),
  ];
  return (
    <Screen title={row.name} width="narrow">
      <PlayerHeadline
        row={row}
        detail={countOf(row.events, 'event')}
        figure={String(row.rating)}
        figureName={row.provisional ? 'Provisional' : 'Rating'}
      />
      <Section title="Rating by event">
        <Chart name="Rating by event" points={chartPoints} />
      </Section>
      <ListGroup>
        {[...history].reverse().map(({ id, name, date, change }) => (
          <ListRow
            key={id}
            title={name}
            detail={formatDay(date)}
            after={<Points points={change} text={formatChange(change)} />}
          />
        ))}
      </ListGroup>
    </Screen>
  );
};
