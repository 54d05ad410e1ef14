import { useCallback } from 'react';
import { useBeforeUnload, useBlocker } from 'react-router';
import { Button } from './Button.jsx';
import { Dialog, DialogActions } from './Dialog.jsx';

/** Asks before the user leaves. A redirect, such as the one after a save, replaces the entry and passes. */
export function UnsavedChangesGuard({ hasChanges }) {
  const blocker = useBlocker(({ historyAction }) => hasChanges && historyAction !== 'REPLACE');
  useBeforeUnload(useCallback((event) => hasChanges && event.preventDefault(), [hasChanges]));

  if (blocker.state !== 'blocked') return null;
  return (
    <Dialog title="Discard your changes?" onClose={blocker.reset}>
      <p>What you typed hasn't been saved.</p>
      <DialogActions>
        <Button onClick={blocker.reset}>Keep editing</Button>
        <Button variant="danger" onClick={blocker.proceed}>
          Discard changes
        </Button>
      </DialogActions>
    </Dialog>
  );
}
