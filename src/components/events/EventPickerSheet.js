import { formatDay } from '../../domain/dates.js';
import { countOf } from '../../domain/text.js';
import { ListGroup, ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { ShowMore } from '../common/ShowMore';

/** Lists event `summaries`, newest first. */
export const EventPickerSheet = ({ title, summaries, onPick, onClose }) => {
  const sorted = [...summaries].sort((first, second) => second.date.localeCompare(first.date));

  function pickEvent(eventId) {
    onClose();
    onPick(eventId);
  }

  const renderRow = ({ id, name, date, playerCount }) => (
    <ListRow
      key={id}
      title={name}
      detail={`${formatDay(date)} · ${countOf(playerCount, 'player')}`}
      onPress={() => pickEvent(id)}
    />
  );
  return (
    <Sheet title={title} onClose={onClose}>
      <ShowMore items={sorted}>
        {(visible) => <ListGroup>{visible.map(renderRow)}</ListGroup>}
      </ShowMore>
    </Sheet>
  );
};
