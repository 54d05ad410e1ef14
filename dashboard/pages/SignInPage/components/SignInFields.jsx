import { EMAIL_CODE_LENGTH } from '@hopword/core';
import { TextField, VERBATIM_INPUT_PROPS } from '../../../components/index.js';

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
