import InboxDownloadIcon from '@hugeicons/core-free-icons/InboxDownloadIcon';
import { useNavigation } from '@react-navigation/native';
import { useLiveLink } from '../../hooks/useLiveLink';
import { useLinks } from '../../store/live/links';
import { radius, space, themedStyles, TOUCH_TARGET } from '../../theme';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

/** Links to the first event with pending submissions. Renders nothing if there is none. */
export const ApprovalsBadge = () => {
  const navigation = useNavigation();
  const eventId = useLinks(({ byEvent }) =>
    Object.keys(byEvent).find((id) => byEvent[id].submissions.length > 0),
  );
  const waitingCount = useLiveLink(eventId)?.waiting;
  const styles = useStyles();
  if (!waitingCount) return null;
  return (
    <Touchable style={styles.badge} onPress={() => navigation.navigate('Approvals', { eventId })}>
      <Icon icon={InboxDownloadIcon} tone="black" size={20} />
      <Text variant="stamp" tone="black">
        {waitingCount} to approve
      </Text>
    </Touchable>
  );
};

const useStyles = themedStyles((theme) => ({
  badge: {
    minHeight: TOUCH_TARGET,
    marginVertical: space.xs,
    paddingHorizontal: 14,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radius.round,
    backgroundColor: theme.warning,
  },
}));
