import Layers01Icon from '@hugeicons/core-free-icons/Layers01Icon';
import { useNavigation } from '@react-navigation/native';
import { countOf } from '../../domain/text.js';
import { Pill } from '../common/Pill';
import { lookOf } from '../event/sections';
import { formatShortDay, SummaryCard } from './EventCard';

export const SEASON_ICON_PROPS = { icon: Layers01Icon, color: 'purple' };

export const SeasonCard = ({ summary }) => {
  const navigation = useNavigation();
  return (
    <SummaryCard
      title={summary.name}
      stamp={summary.ended ? 'Ended' : 'Season'}
      line={summary.line}
      progress={summary.progress}
      onPress={() => navigation.navigate('Season', { seasonId: summary.id })}
    >
      <Pill {...SEASON_ICON_PROPS} label={summary.date ? formatShortDay(summary.date) : 'League'} />
      <Pill {...lookOf('Roster')} label={countOf(summary.memberCount, 'member')} />
    </SummaryCard>
  );
};
