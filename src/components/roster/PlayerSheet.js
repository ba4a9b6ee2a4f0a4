import Clock01Icon from '@hugeicons/core-free-icons/Clock01Icon';
import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import PencilEdit01Icon from '@hugeicons/core-free-icons/PencilEdit01Icon';
import PinIcon from '@hugeicons/core-free-icons/PinIcon';
import UserCheck01Icon from '@hugeicons/core-free-icons/UserCheck01Icon';
import UserMinus01Icon from '@hugeicons/core-free-icons/UserMinus01Icon';
import UserSwitchIcon from '@hugeicons/core-free-icons/UserSwitchIcon';
import { useState } from 'react';
import { hasAnyScore } from '../../domain/changes/lineup.js';
import { coveredRounds, roundsToCover } from '../../domain/changes/substitutes.js';
import { displayName, playerOf } from '../../domain/event/players.js';
import { isGuest } from '../../domain/season/sessions.js';
import { useSeasonRecord } from '../../hooks/useSeason';
import { editPlayer } from '../../store/actions/clubPlayers';
import {
  cancelSubstitute,
  markLate,
  reEnterPlayer,
  removePlayer,
  setCheckedIn,
  withdrawPlayer,
} from '../../store/actions/roster';
import { promoteGuest } from '../../store/actions/seasons';
import { ListGroup, ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { SEASON_ICON_PROPS } from '../events/SeasonCard';
import { EditPlayerSheet } from './EditPlayerSheet';
import { PlayerDay } from './PlayerDay';
import { SeatingNeedsSheet } from './SeatingNeedsSheet';
import { SubstituteSheet } from './SubstituteSheet';

/** Actions for one player, opened from Roster or from a seat. `children` render above them. */
export const PlayerSheet = ({ event, playerId, onClose, children }) => {
  const [subSheet, setSubSheet] = useState(null);
  const season = useSeasonRecord(event.seasonId);
  const player = playerOf(event, playerId);
  if (!player) return null;

  const { status } = player;
  const isEditable = event.state !== 'finished';
  const subSheetProps = { event, player, onClose: () => setSubSheet(null) };

  async function runAndClose(action, details) {
    if (await action(event.id, playerId, details)) onClose();
  }

  return (
    <Sheet title={`${player.name} · No. ${player.number}`} onClose={onClose}>
      {children}
      {isEditable && (
        <ListGroup>
          {status === 'late' && (
            <ListRow
              icon={UserCheck01Icon}
              color="green"
              title="Check in"
              detail="They have arrived"
              onPress={() => runAndClose(setCheckedIn, true)}
            />
          )}
          {status === 'withdrawn' && (
            <ListRow
              icon={UserCheck01Icon}
              color="green"
              title="Re-enter"
              onPress={() => runAndClose(reEnterPlayer)}
            />
          )}
          {status === 'active' && !hasAnyScore(event, playerId) && (
            <ListRow
              icon={Clock01Icon}
              color="amber"
              title="Mark late"
              onPress={() => runAndClose(markLate)}
            />
          )}
          {status !== 'withdrawn' && (
            <ListRow
              icon={UserMinus01Icon}
              color="orange"
              title="Withdraw"
              onPress={() => runAndClose(withdrawPlayer)}
            />
          )}
          {roundsToCover(event, playerId).length > 0 && (
            <ListRow
              icon={UserSwitchIcon}
              color="purple"
              title="Substitute"
              onPress={() => setSubSheet('substitute')}
            />
          )}
          {coveredRounds(event, playerId).map(({ number, substituteId }) => (
            <ListRow
              key={number}
              icon={UserSwitchIcon}
              color="purple"
              title={`Cancel round ${number}’s substitute`}
              detail={displayName(event, substituteId)}
              onPress={() => runAndClose(cancelSubstitute, number)}
            />
          ))}
          <ListRow
            icon={PinIcon}
            color="indigo"
            title="Seating needs"
            detail="Stay at one table, keep apart, fill-in"
            onPress={() => setSubSheet('needs')}
          />
        </ListGroup>
      )}
      <ListGroup>
        <ListRow
          icon={PencilEdit01Icon}
          color="teal"
          title="Edit name or club ID"
          onPress={() => setSubSheet('edit')}
        />
        {season && isGuest(season, player) && (
          <ListRow
            {...SEASON_ICON_PROPS}
            title="Make a member"
            detail={`Counts their sessions in ${season.name}`}
            onPress={() => runAndClose(promoteGuest)}
          />
        )}
        {isEditable && !hasAnyScore(event, playerId) && (
          <ListRow
            icon={Delete02Icon}
            color="red"
            title="Remove from roster"
            onPress={() => runAndClose(removePlayer)}
          />
        )}
      </ListGroup>
      <PlayerDay event={event} playerId={playerId} />
      {subSheet === 'edit' && (
        <EditPlayerSheet
          {...subSheetProps}
          onSave={(values) => editPlayer(event.id, playerId, values)}
        />
      )}
      {subSheet === 'needs' && <SeatingNeedsSheet {...subSheetProps} />}
      {subSheet === 'substitute' && <SubstituteSheet {...subSheetProps} onSaved={onClose} />}
    </Sheet>
  );
};
