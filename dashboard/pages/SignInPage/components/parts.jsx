import { useIsOffline } from '@hopword/client/react';
import { EMAIL_CODE_LENGTH } from '@hopword/core';
import { mdiCloudOffOutline, mdiKeyOutline } from '@mdi/js';
import { useLocation } from 'react-router';
import { Banner, Button, TextField, VERBATIM_INPUT_PROPS } from '../../../components/index.js';
import styles from './parts.module.css';

export function ConnectionBanner() {
  return (
    useIsOffline() && (
      <Banner tone="warning" icon={mdiCloudOffOutline}>
        Connect to sign in
      </Banner>
    )
  );
}

/** Why single sign-on returned to this page without a session. */
export function SsoErrorBanner() {
  const message = useLocation().state?.ssoErrorMessage;
  return message && <Banner tone="error">{message}</Banner>;
}

export function EmailField(props) {
  return (
    <TextField
      name="email"
      label="Email"
      type="email"
      autoComplete="username"
      {...VERBATIM_INPUT_PROPS}
      {...props}
    />
  );
}

export function CodeField({ form }) {
  return (
    <TextField
      form={form}
      name="code"
      label="Code"
      placeholder={`${EMAIL_CODE_LENGTH} digits`}
      inputMode="numeric"
      autoComplete="one-time-code"
      autoFocus
    />
  );
}

/** With `hasPendingPage`, the provider opens in a new tab, whose sign-in this one follows. */
export function SsoButton({ hasPendingPage, variant }) {
  const { pathname, search, hash } = useLocation();
  const linkProps = hasPendingPage
    ? { target: '_blank' }
    : { state: { returnPath: pathname + search + hash } };
  return (
    <Button to="/sso/start" variant={variant} icon={mdiKeyOutline} {...linkProps}>
      Use single sign-on
    </Button>
  );
}

/** A row of secondary ways on, below a form. */
export function Alternatives(props) {
  return <div className={styles.alternatives} {...props} />;
}
