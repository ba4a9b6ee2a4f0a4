import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import { displayName } from '../../domain/event/players.js';
import { describeHand } from '../../domain/scoring/describe.js';
import { formatCell } from '../../domain/standings/event.js';
import { countOf, listOf, signed } from '../../domain/text.js';
import { useEventNavigation } from '../../hooks/useEventNavigation';
import { removeAdjustment } from '../../store/actions/scores';
import { IconButton } from '../common/Button';
import { Card, Rule } from '../common/Card';
import { Labelled } from '../common/Labelled';
import { Row } from '../common/Layout';
import { Points } from '../common/Points';
import { SeatTile } from '../common/SeatTile';
import { Stamp } from '../common/Stamp';
import { Text } from '../common/Text';

/** One entry of `playerRounds`. */
export const PlayerRound = ({
  event,
  number,
  cell,
  table,
  seat,
  opponentIds,
  hands,
  adjustments,
  note,
}) => {
  const go = useEventNavigation(event.id);
  const getName = (playerId) => displayName(event, playerId);
  return (
    <Card>
      <Row>
        <Labelled
          title={`Round ${number}`}
          detail={cell.mahjonggs > 0 && countOf(cell.mahjonggs, 'mah-jongg')}
        />
        <Points points={cell.points} text={formatCell(cell)} variant="figure" />
      </Row>
      {table && (
        <Row wrap>
          <Stamp
            label={`Table ${table}`}
            name={`Table ${table}: open round ${number}’s card`}
            onPress={() => go.to('ScoreEntry', { round: number, table })}
          />
          {seat && <SeatTile seat={seat} labels={event.seatLabels} />}
          <Text
            variant="caption"
            tone="muted"
            style={{ flexGrow: 1, flexShrink: 1, flexBasis: 160 }}
          >
            With {listOf(opponentIds.map(getName))}
          </Text>
        </Row>
      )}
      {note && <Text tone="muted">{note}</Text>}
      {hands.length + adjustments.length > 0 && <Rule />}
      {hands.map(({ hand, points }, index) => (
        <Row key={index}>
          <Labelled {...describeHand(hand, getName)} />
          <Points points={points} text={signed(points)} />
        </Row>
      ))}
      {adjustments.map((adjustment, index) => (
        <Row key={index}>
          <Labelled
            title={adjustment.points < 0 ? 'Penalty' : 'Bonus'}
            detail={adjustment.reason}
          />
          <IconButton
            icon={Delete02Icon}
            size={20}
            label={`Remove adjustment: ${adjustment.reason}`}
            onPress={() => removeAdjustment(event.id, number, adjustment)}
          />
          <Points points={adjustment.points} text={signed(adjustment.points)} />
        </Row>
      ))}
    </Card>
  );
};
