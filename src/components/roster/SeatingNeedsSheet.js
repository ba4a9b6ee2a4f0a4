import { useState } from 'react';
import { keptApartFrom } from '../../domain/changes/roster.js';
import { activePlayers, displayName, playersAToZ } from '../../domain/event/players.js';
import { roomLayout } from '../../domain/seating/layout.js';
import { upTo } from '../../domain/seating/lists.js';
import { setFillIn, setKeptApart, setStationary } from '../../store/actions/roster';
import { Button } from '../common/Button';
import { Checkbox } from '../common/Checkbox';
import { Notice } from '../common/Notice';
import { Options } from '../common/Options';
import { PlayerPicker } from '../common/PlayerPicker';
import { Sheet } from '../common/Sheet';

export const SeatingNeedsSheet = ({ event, player, onClose }) => {
  const [isPicking, setPicking] = useState(false);
  const apartIds = keptApartFrom(event, player.id);
  const tableCount = roomLayout(activePlayers(event).length, event.oddMode).tableSizes.length;
  const tableOptions = upTo(tableCount).map((index) => ({
    value: index + 1,
    label: String(index + 1),
    name: `Table ${index + 1}`,
  }));

  async function keepApartFrom({ id: otherId }) {
    if (await setKeptApart(event.id, player.id, { otherId, apart: true })) setPicking(false);
  }

  return (
    <Sheet
      title={`Seating for ${player.name}`}
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <Checkbox
        label="Stays at one table"
        hint="For limited mobility, or the owner of the set."
        value={player.stationary}
        onChange={(stationary) => setStationary(event.id, player.id, { stationary })}
      />
      {player.stationary && (
        <Options
          label="Which table"
          options={[{ value: null, label: 'Any' }, ...tableOptions]}
          value={player.stationaryTable}
          onChange={(table) => setStationary(event.id, player.id, { stationary: true, table })}
        />
      )}
      <Checkbox
        label="Fill-in"
        hint="Makes up a table. Seated and scored, but not ranked."
        value={player.fillIn}
        onChange={(fillIn) => setFillIn(event.id, player.id, fillIn)}
      />
      {apartIds.map((otherId) => (
        <Notice
          key={otherId}
          text={`Kept apart from ${displayName(event, otherId)}`}
          action={{
            label: 'Remove',
            run: () => setKeptApart(event.id, player.id, { otherId, apart: false }),
          }}
        />
      ))}
      {isPicking ? (
        <PlayerPicker
          players={playersAToZ(event).filter(
            ({ id }) => id !== player.id && !apartIds.includes(id),
          )}
          onPick={keepApartFrom}
        />
      ) : (
        <Button
          variant="outline"
          small
          label="Keep apart from someone"
          onPress={() => setPicking(true)}
        />
      )}
    </Sheet>
  );
};
