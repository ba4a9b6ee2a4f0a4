import { useState } from 'react';
import { displayName } from '../../domain/event/players.js';
import { cardOf } from '../../domain/event/tables.js';
import { playersOnCard } from '../../domain/scoring/entry.js';
import { signed } from '../../domain/text.js';
import { clearCard, removeAdjustment } from '../../store/actions/scores';
import { setDraft } from '../../store/drafts';
import { Button } from '../common/Button';
import { Row } from '../common/Layout';
import { Notice } from '../common/Notice';
import { AdjustmentSheet } from './AdjustmentSheet';

/** A table's adjustments, and the actions to add one or to clear the card. */
export const TableExtras = ({ event, round, table }) => {
  const [isAdjusting, setAdjusting] = useState(false);
  const playerIds = playersOnCard(round, table);
  const adjustments = round.adjustments.filter(({ playerId }) => playerIds.includes(playerId));

  async function clearTable() {
    const location = { eventId: event.id, round: round.number, table };
    if (await clearCard(event.id, location)) setDraft(location, null);
  }

  return (
    <>
      {adjustments.map((adjustment, index) => (
        <Notice
          key={index}
          title={`${displayName(event, adjustment.playerId)} ${signed(adjustment.points)}`}
          text={adjustment.reason}
          action={{
            label: 'Remove',
            run: () => removeAdjustment(event.id, round.number, adjustment),
          }}
        />
      ))}
      <Row wrap spread>
        <Button variant="plain" small label="Penalty or bonus" onPress={() => setAdjusting(true)} />
        {cardOf(round, table) && (
          <Button variant="plain" small label="Clear this card" onPress={clearTable} />
        )}
      </Row>
      {isAdjusting && (
        <AdjustmentSheet
          event={event}
          playerIds={playerIds}
          rounds={[round.number]}
          onClose={() => setAdjusting(false)}
        />
      )}
    </>
  );
};
