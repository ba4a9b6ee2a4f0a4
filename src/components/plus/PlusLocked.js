import { useNavigation } from '@react-navigation/native';
import { useAccount, usePlusStatus } from '../../store/plus/account';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Notice } from '../common/Notice';
import { formatLongDate } from './PlusHero';

const BUTTONS = {
  signedOut: 'See Windrose Plus',
  unchecked: 'Go to your account',
  unpaid: 'See plans',
  lapsed: 'Renew Plus',
};

function reasonFor(status, entitlement) {
  if (status === 'unavailable') return 'Windrose Plus isn’t set up in this build.';
  if (status === 'unchecked') return 'Connect to the internet so that your plan can be checked.';
  if (status !== 'lapsed') return null;
  const day = formatLongDate(entitlement.expiresAt);
  return `Your subscription ended on ${day}. Everything free still works.`;
}

/** Locked state for a Plus screen. `feature` is an entry of PLUS_FEATURES. */
export const PlusLocked = ({ feature }) => {
  const navigation = useNavigation();
  const status = usePlusStatus();
  const entitlement = useAccount((account) => account.entitlement);
  const reason = reasonFor(status, entitlement);
  return (
    <EmptyState
      title={`${feature.name} is part of Plus`}
      text={feature.text}
      {...feature.iconProps}
    >
      {reason ? <Notice text={reason} /> : null}
      {status in BUTTONS && (
        <Button
          label={BUTTONS[status]}
          onPress={() => navigation.popTo('Home', { screen: 'Plus' })}
        />
      )}
    </EmptyState>
  );
};
