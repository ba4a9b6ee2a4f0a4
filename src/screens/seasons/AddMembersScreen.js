import { RosterImport } from '../../components/roster/RosterImport';
import { useMemberRoster } from '../../hooks/useSeason';
import { addSeasonMembers } from '../../store/actions/seasons';

export const AddMembersScreen = ({ season }) => (
  <RosterImport
    roster={useMemberRoster(season)}
    noun="member"
    onAdd={(entries) => addSeasonMembers(season.id, entries)}
  />
);
