import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import PencilEdit01Icon from '@hugeicons/core-free-icons/PencilEdit01Icon';
import UserSwitchIcon from '@hugeicons/core-free-icons/UserSwitchIcon';
import { useState } from 'react';
import {
  deleteClubPlayer,
  mergeClubPlayers,
  renameClubPlayer,
} from '../../store/actions/clubPlayers';
import { ListGroup, ListRow } from '../common/ListRow';
import { PlayerPicker } from '../common/PlayerPicker';
import { Sheet } from '../common/Sheet';
import { EditPlayerSheet } from '../roster/EditPlayerSheet';

export const ClubPlayerSheet = ({ player, others, describePlayer, onClose }) => {
  const [subSheet, setSubSheet] = useState(null);
  const closeSubSheet = () => setSubSheet(null);
  return (
    <Sheet title={player.name} onClose={onClose}>
      <ListGroup>
        <ListRow
          icon={PencilEdit01Icon}
          color="teal"
          title="Rename everywhere"
          onPress={() => setSubSheet('edit')}
        />
        <ListRow
          icon={UserSwitchIcon}
          color="purple"
          title="Merge with another player"
          detail="For one person who is listed twice"
          onPress={() => setSubSheet('merge')}
        />
        <ListRow
          icon={Delete02Icon}
          color="red"
          title="Remove"
          detail="Only if they are in no event or season"
          onPress={() => deleteClubPlayer(player.id)}
        />
      </ListGroup>
      {subSheet === 'edit' && (
        <EditPlayerSheet
          player={player}
          saveLabel="Save everywhere"
          onSave={(values) => renameClubPlayer(player.id, values)}
          onClose={closeSubSheet}
        />
      )}
      {subSheet === 'merge' && (
        <Sheet title={`${player.name} is the same person as`} onClose={closeSubSheet}>
          <PlayerPicker
            players={others}
            describePlayer={describePlayer}
            onPick={({ id }) => mergeClubPlayers(player.id, id)}
          />
        </Sheet>
      )}
    </Sheet>
  );
};
