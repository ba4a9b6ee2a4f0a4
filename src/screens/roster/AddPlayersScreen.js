import { RosterImport } from '../../components/roster/RosterImport';
import { addPlayers } from '../../store/actions/roster';

export const AddPlayersScreen = ({ event }) => (
  <RosterImport roster={event} noun="player" onAdd={(entries) => addPlayers(event.id, entries)} />
);
