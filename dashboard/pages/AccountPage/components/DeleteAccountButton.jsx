import { useClient } from '@hopword/client/react';
import { useState } from 'react';
import { Button, ConfirmDialog } from '../../../components/index.js';

export function DeleteAccountButton(props) {
  const { auth } = useClient();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button onClick={() => setIsConfirming(true)} {...props}>
        Delete account
      </Button>
      {isConfirming && (
        <ConfirmDialog
          title="Delete your account?"
          confirmLabel="Delete my account"
          onConfirm={auth.deleteAccount}
          onClose={() => setIsConfirming(false)}
        >
          You leave every workspace, and your favorites and history are erased. Your teams keep the
          links that you created. This can't be undone.
        </ConfirmDialog>
      )}
    </>
  );
}
