import { useState } from 'react';
import { describeMove, penChanges } from '../../domain/changes/moves.js';
import { countOf } from '../../domain/text.js';
import { useEventNavigation } from '../../hooks/useEventNavigation';
import { Button } from '../common/Button';
import { ListGroup, ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';
import { ShowMore } from '../common/ShowMore';

/** Lists the seats that differ from the printed slips. */
export const PenChangesNotice = ({ event }) => {
  const go = useEventNavigation(event.id);
  const [isOpen, setOpen] = useState(false);
  const changes = event.printedSlips ? penChanges(event).filter(({ to }) => to) : [];
  if (changes.length === 0) return null;

  function openSlips() {
    setOpen(false);
    go.to('PrintPreview', { kind: 'playerSlips' });
  }

  const renderChange = (change) => (
    <ListRow
      key={`${change.round}/${change.playerId}`}
      title={describeMove(event, change)}
      detail={`Round ${change.round}`}
    />
  );
  return (
    <>
      <Notice
        tone="warning"
        title={`${countOf(changes.length, 'change')} to make by pen`}
        action={{ label: 'See', run: () => setOpen(true) }}
      />
      {isOpen && (
        <Sheet
          title="Changes to make by pen"
          onClose={() => setOpen(false)}
          footer={<Button variant="outline" label="Reprint just these slips" onPress={openSlips} />}
        >
          <ShowMore items={changes} initialCount={24}>
            {(visible) => <ListGroup>{visible.map(renderChange)}</ListGroup>}
          </ShowMore>
        </Sheet>
      )}
    </>
  );
};
