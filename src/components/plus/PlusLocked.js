import { useNavigation } from '@react-navigation/native';
import { formatInstant } from '../../domain/dates.js';
import { useAccount, usePlusStatus } from '../../store/plus/account';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Notice } from '../common/Notice';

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
  const day = formatInstant(entitlement.expiresAt, 'MMMM d, yyyy');
  return `Your subscription ended on ${day}. Everything free still works.`;
}

/** Stands in for a Plus screen that can't be used. `text` says what the `feature` is for. */
export const PlusLocked = ({ feature, ...look }) => {
  const navigation = useNavigation();
  const status = usePlusStatus();
  const entitlement = useAccount((account) => account.entitlement);
  const reason = reasonFor(status, entitlement);
  return (
    <EmptyState title={`${feature} is part of Plus`} {...look}>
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
