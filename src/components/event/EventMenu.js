import Copy01Icon from '@hugeicons/core-free-icons/Copy01Icon';
import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import Flag02Icon from '@hugeicons/core-free-icons/Flag02Icon';
import SquareUnlock02Icon from '@hugeicons/core-free-icons/SquareUnlock02Icon';
import { useNavigation } from '@react-navigation/native';
import { getNextStep } from '../../domain/event/nextStep.js';
import { hasScores } from '../../domain/event/rounds.js';
import { useEventNavigation } from '../../hooks/useEventNavigation';
import { useSeasonRecord } from '../../hooks/useSeason';
import { deleteEvent, duplicateEvent } from '../../store/actions/library';
import { reopenEvent } from '../../store/actions/rounds';
import { confirmLinkLoss } from '../../store/live/lifecycle';
import { ListGroup, ListRow } from '../common/ListRow';
import { SEASON_ICON_PROPS } from '../events/SeasonCard';
import { lookOf, SECTIONS } from './sections';

/** Secondary actions on the overview. `screens` lists sections that have no tile or rail entry. */
export const EventMenu = ({ event, screens }) => {
  const navigation = useNavigation();
  const go = useEventNavigation(event.id);
  const season = useSeasonRecord(event.seasonId);
  const canFinishEarly =
    event.state === 'running' && hasScores(event) && getNextStep(event).kind !== 'finish';

  async function openDuplicate() {
    const eventId = await duplicateEvent(event.id);
    if (eventId) navigation.replace('Overview', { eventId });
  }

  async function deleteAndLeave() {
    if ((await confirmLinkLoss([event.id])) && (await deleteEvent(event.id))) go.home();
  }

  return (
    <ListGroup>
      {season && (
        <ListRow
          {...SEASON_ICON_PROPS}
          title={season.name}
          detail="Season"
          onPress={() => navigation.navigate('Season', { seasonId: season.id }, { pop: true })}
        />
      )}
      {screens.map((screen) => (
        <ListRow
          key={screen}
          {...lookOf(screen)}
          title={SECTIONS[screen].label}
          onPress={() => go.to(screen)}
        />
      ))}
      {canFinishEarly && (
        <ListRow
          icon={Flag02Icon}
          color="orange"
          title="Finish early"
          onPress={() => go.to('Results')}
        />
      )}
      {event.state === 'finished' && (
        <ListRow
          icon={SquareUnlock02Icon}
          color="orange"
          title="Reopen event"
          onPress={() => reopenEvent(event.id)}
        />
      )}
      <ListRow icon={Copy01Icon} color="indigo" title="Duplicate event" onPress={openDuplicate} />
      <ListRow icon={Delete02Icon} color="red" title="Delete event" onPress={deleteAndLeave} />
    </ListGroup>
  );
};
