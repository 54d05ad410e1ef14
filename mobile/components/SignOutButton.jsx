import { useClient } from '@hopword/client/react';
import { useConfirmedAction } from '../hooks/useConfirmedAction';
import { Button } from './Button';

const CONFIRMATION = {
  title: 'Sign out?',
  message: "Your team's links will be removed from this phone and its widgets.",
  confirmLabel: 'Sign out',
};

export function SignOutButton(props) {
  const { auth } = useClient();
  const runConfirmedAction = useConfirmedAction();
  return (
    <Button
      label="Sign out"
      onPress={() => runConfirmedAction(CONFIRMATION, auth.signOut)}
      {...props}
    />
  );
}
