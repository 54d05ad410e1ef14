import { MIN_PASSWORD_LENGTH } from '@hopword/core';
import { NEW_PASSWORD_INPUT } from '../utils/inputPresets';
import { FormField } from './FormField';

export function NewPasswordField(props) {
  return (
    <FormField
      hint={`At least ${MIN_PASSWORD_LENGTH} characters`}
      {...NEW_PASSWORD_INPUT}
      {...props}
    />
  );
}
