import { useAsyncAction } from '@hopword/client/react';
import { useId, useLayoutEffect, useRef } from 'react';
import { Banner } from './Banner.jsx';
import { Button, ButtonRow } from './Button.jsx';
import styles from './Dialog.module.css';

/** A modal dialog that is open while it is mounted. */
export function Dialog({ title, onClose, children }) {
  const dialogRef = useRef(null);
  const titleId = useId();

  // Closing it before it leaves the document returns the focus to the control that opened it.
  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    dialog.showModal();
    return () => dialog.close();
  }, []);

  return (
    <dialog ref={dialogRef} aria-labelledby={titleId} className={styles.dialog} onCancel={onClose}>
      <h2 id={titleId} className={styles.title}>
        {title}
      </h2>
      {children}
    </dialog>
  );
}

export function DialogActions(props) {
  return <ButtonRow className={styles.actions} {...props} />;
}

/** Closes once `onConfirm` resolves, and stays open with the message when it throws an AppError. */
export function ConfirmDialog({ title, confirmLabel, onConfirm, onClose, children }) {
  const { runAction, isPending, errorMessage } = useAsyncAction(async () => {
    await onConfirm();
    onClose();
  });

  return (
    <Dialog title={title} onClose={onClose}>
      <p>{children}</p>
      {errorMessage && <Banner tone="error">{errorMessage}</Banner>}
      <DialogActions>
        <Button onClick={onClose}>Cancel</Button>
        <Button variant="danger" isLoading={isPending} onClick={runAction}>
          {confirmLabel}
        </Button>
      </DialogActions>
    </Dialog>
  );
}
