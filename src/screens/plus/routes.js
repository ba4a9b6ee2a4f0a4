import CrownIcon from '@hugeicons/core-free-icons/CrownIcon';
import { Screen } from '../../components/common/Screen';
import { PLUS_FEATURES } from '../../components/plus/features';
import { PlusLocked } from '../../components/plus/PlusLocked';
import { useAccount } from '../../store/plus/account';
import { firebaseSettings } from '../../store/plus/api';
import { CloudBackupsScreen } from './CloudBackupsScreen';
import { LadderEventsScreen } from './LadderEventsScreen';
import { LadderPlayerScreen } from './LadderPlayerScreen';
import { LadderScreen } from './LadderScreen';
import { PlusScreen } from './PlusScreen';

// Renders `Content` only if `isAllowed(entitlement)` is true, and a locked state otherwise.
const withEntitlement = (Content, feature, isAllowed) =>
  function PlusRoute(props) {
    const entitlement = useAccount((account) => account.entitlement);
    if (firebaseSettings() && entitlement && isAllowed(entitlement)) return <Content {...props} />;
    return (
      <Screen title={feature.name}>
        <PlusLocked feature={feature} />
      </Screen>
    );
  };

const { ladder, backups } = PLUS_FEATURES;
const hasEverSubscribed = ({ expiresAt }) => expiresAt !== null;

export const plusRoutes = [
  {
    name: 'Plus',
    path: 'plus',
    title: 'Plus',
    component: PlusScreen,
    tab: { icon: CrownIcon, color: 'amber' },
  },
  {
    name: 'Ladder',
    path: 'plus/ladder',
    title: 'Ladder',
    component: withEntitlement(LadderScreen, ladder, hasEverSubscribed),
  },
  {
    name: 'LadderEvents',
    path: 'plus/ladder/events',
    title: 'Ladder events',
    component: withEntitlement(LadderEventsScreen, ladder, ({ active }) => active),
  },
  {
    name: 'LadderPlayer',
    path: 'plus/ladder/player/:clubPlayerId',
    title: 'Player',
    component: withEntitlement(LadderPlayerScreen, ladder, hasEverSubscribed),
  },
  {
    name: 'CloudBackups',
    path: 'plus/backups',
    title: 'Cloud Backups',
    component: withEntitlement(CloudBackupsScreen, backups, ({ restorable }) => restorable),
  },
];
