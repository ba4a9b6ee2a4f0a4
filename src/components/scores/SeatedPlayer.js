import { StyleSheet } from 'react-native';
import { playerOf } from '../../domain/event/players.js';
import { placeOf } from '../../domain/event/tables.js';
import { useTextScale } from '../../hooks/useLayout';
import { Labelled } from '../common/Labelled';
import { Row } from '../common/Layout';
import { SeatTile } from '../common/SeatTile';

/** A player's seat tile, name and number in `round`. */
export const SeatedPlayer = ({ event, round, playerId }) => {
  const { name, number } = playerOf(event, playerId);
  const seat = placeOf(round, playerId)?.seat;
  return (
    <Row style={[styles.player, { flexBasis: 110 * useTextScale() }]}>
      {seat ? <SeatTile seat={seat} labels={event.seatLabels} /> : null}
      <Labelled title={name} detail={`No. ${number}`} />
    </Row>
  );
};

const styles = StyleSheet.create({ player: { flexGrow: 1, flexShrink: 1 } });
