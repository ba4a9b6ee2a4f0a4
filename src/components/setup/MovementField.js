import { useState } from 'react';
import { getOffsetError, MOVEMENT_RANGE } from '../../domain/event/editSettings.js';
import { seatName, SEATS } from '../../domain/event/tables.js';
import { describeMovement, MOVEMENTS, namedMovement } from '../../domain/seating/movement.js';
import { Options } from '../common/Options';
import { Stepper } from '../common/Stepper';

const CUSTOM = 'custom';
const OPTIONS = [
  ...MOVEMENTS.map(({ id, name }) => ({ value: id, label: name })),
  { value: CUSTOM, label: 'My own' },
];

export const MovementField = ({ settings, onChange }) => {
  const { movement } = settings;
  const [isCustom, setCustom] = useState(false);
  const selectedId = isCustom ? CUSTOM : (namedMovement(movement)?.id ?? CUSTOM);

  function selectMovement(id) {
    setCustom(id === CUSTOM);
    if (id !== CUSTOM) onChange(MOVEMENTS.find((preset) => preset.id === id).offsets);
  }

  return (
    <>
      <Options
        label="Movement in a fixed rotation"
        minWidth={90}
        options={OPTIONS}
        value={selectedId}
        onChange={selectMovement}
        hint={
          selectedId === CUSTOM
            ? 'Tables to move: above 0 is up, below 0 is down.'
            : describeMovement(settings)
        }
      />
      {selectedId === CUSTOM &&
        SEATS.map((seat) => (
          <Stepper
            key={seat}
            label={`Seat ${seatName(settings, seat)}`}
            {...MOVEMENT_RANGE}
            value={movement[seat]}
            error={getOffsetError(movement[seat])}
            onChange={(offset) => onChange({ ...movement, [seat]: offset })}
          />
        ))}
    </>
  );
};
