const VERBATIM_INPUT = { autoCapitalize: 'none', autoCorrect: false };

export const KEYWORD_INPUT = { ...VERBATIM_INPUT, inputMode: 'url', autoComplete: 'off' };
export const URL_INPUT = { ...VERBATIM_INPUT, inputMode: 'url' };
export const SEARCH_INPUT = { ...VERBATIM_INPUT, enterKeyHint: 'search' };
export const EMAIL_LIST_INPUT = { ...VERBATIM_INPUT, inputMode: 'email', multiline: true };
export const EMAIL_INPUT = { ...VERBATIM_INPUT, inputMode: 'email', autoComplete: 'email' };
export const NAME_INPUT = { autoCapitalize: 'words', autoComplete: 'name' };
export const CODE_INPUT = { inputMode: 'numeric', autoComplete: 'one-time-code' };
export const PASSWORD_INPUT = {
  ...VERBATIM_INPUT,
  isSecret: true,
  autoComplete: 'current-password',
};
export const NEW_PASSWORD_INPUT = { ...PASSWORD_INPUT, autoComplete: 'new-password' };
