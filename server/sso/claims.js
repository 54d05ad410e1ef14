import { displayNameField, emailField, MAX_DISPLAY_NAME_LENGTH, truncateText } from '@hopword/core';

// Microsoft Entra reports verification in `xms_edov`, and some providers send booleans as strings.
export function hasVerifiedEmail(claims) {
  const flags = [claims.email_verified, claims.xms_edov];
  return Boolean(claims.email) && flags.some((flag) => flag === true || flag === 'true');
}

function readDisplayName(name, email) {
  const result = displayNameField.safeParse(
    truncateText(String(name ?? ''), MAX_DISPLAY_NAME_LENGTH),
  );
  return result.data ?? truncateText(email.split('@')[0], MAX_DISPLAY_NAME_LENGTH);
}

/** An address counts as verified only when the same set of claims holds both it and the flag. */
export function readIdentity(idTokenClaims, userInfo = {}) {
  const verifiedClaims = [idTokenClaims, userInfo].find(hasVerifiedEmail);
  const { data: email } = emailField.safeParse(
    verifiedClaims?.email ?? idTokenClaims.email ?? userInfo.email,
  );
  if (!email) throw new Error('The provider returned no valid email claim');
  return {
    issuer: idTokenClaims.iss,
    subject: idTokenClaims.sub,
    email,
    isEmailVerified: Boolean(verifiedClaims),
    displayName: readDisplayName(idTokenClaims.name ?? userInfo.name, email),
  };
}
