import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import Logout01Icon from '@hugeicons/core-free-icons/Logout01Icon';
import UserIcon from '@hugeicons/core-free-icons/UserIcon';
import { useState } from 'react';
import { useAccount } from '../../store/plus/account';
import { signOut } from '../../store/plus/session';
import { Button } from '../common/Button';
import { ListGroup, ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { Text } from '../common/Text';
import { CredentialsSheet } from './CredentialsSheet';

export const AccountSection = () => {
  const user = useAccount((account) => account.user);
  const [sheetMode, setSheetMode] = useState(null);
  return (
    <Section title="Account">
      {user ? (
        <ListGroup>
          <ListRow icon={UserIcon} color="indigo" title={user.email} detail="Signed in" />
          <ListRow icon={Logout01Icon} color="grey" title="Sign out" onPress={signOut} />
          <ListRow
            icon={Delete02Icon}
            color="red"
            title="Delete account"
            onPress={() => setSheetMode('remove')}
          />
        </ListGroup>
      ) : (
        <>
          <Text tone="muted">
            Only Plus needs an account. Create one or sign in to see the plans.
          </Text>
          <Button label="Create account" onPress={() => setSheetMode('create')} />
          <Button variant="outline" label="Sign in" onPress={() => setSheetMode('signIn')} />
        </>
      )}
      {sheetMode && <CredentialsSheet initialMode={sheetMode} onClose={() => setSheetMode(null)} />}
    </Section>
  );
};
