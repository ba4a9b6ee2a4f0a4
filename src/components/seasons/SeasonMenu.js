import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import Download04Icon from '@hugeicons/core-free-icons/Download04Icon';
import Flag02Icon from '@hugeicons/core-free-icons/Flag02Icon';
import { useNavigation } from '@react-navigation/native';
import { backUpSeason } from '../../store/actions/backups';
import { deleteSeason, setSeasonEnded } from '../../store/actions/seasons';
import { ListGroup, ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';

export const SeasonMenu = ({ season, onClose }) => {
  const navigation = useNavigation();

  async function runAndClose(action, argument) {
    const result = await action(season.id, argument);
    onClose();
    return result;
  }

  async function deleteAndLeave() {
    if (await runAndClose(deleteSeason)) navigation.popTo('Home', { screen: 'Seasons' });
  }

  return (
    <Sheet title={season.name} onClose={onClose}>
      <ListGroup>
        <ListRow
          icon={Flag02Icon}
          color="orange"
          title={season.ended ? 'Reopen season' : 'End season'}
          detail={!season.ended && 'Makes the standings final, for certificates'}
          onPress={() => runAndClose(setSeasonEnded, !season.ended)}
        />
        <ListRow
          icon={Download04Icon}
          color="green"
          title="Back up this season"
          onPress={() => runAndClose(backUpSeason)}
        />
        <ListRow icon={Delete02Icon} color="red" title="Delete season" onPress={deleteAndLeave} />
      </ListGroup>
    </Sheet>
  );
};
