import { buildDeepLink } from '@hopword/core';
import { EMAIL_CODE_LIFETIME_MINUTES } from '../services/emailCodes.js';
import { renderEmail } from './renderEmail.js';

function createParagraph(text) {
  return { type: 'paragraph', text };
}

function buildRequestFooter({ publicUrl }) {
  const { host } = new URL(publicUrl);
  return `Someone entered your address on Hopword at ${host}. If that wasn't you, you can ignore this email.`;
}

function renderCodeEmail(settings, { code, codeName, heading, instruction }) {
  return renderEmail({
    subject: `${code} is your Hopword ${codeName}`,
    heading,
    blocks: [
      createParagraph(instruction),
      { type: 'code', text: code },
      createParagraph(
        `It works once, for ${EMAIL_CODE_LIFETIME_MINUTES} minutes. Don't share it with anyone.`,
      ),
    ],
    footer: buildRequestFooter(settings),
  });
}

export function renderRegistrationEmail(settings, code) {
  return renderCodeEmail(settings, {
    code,
    codeName: 'confirmation code',
    heading: 'Confirm your email',
    instruction: 'Enter this code in Hopword to finish creating your account.',
  });
}

export function renderPasswordResetEmail(settings, code) {
  return renderCodeEmail(settings, {
    code,
    codeName: 'password reset code',
    heading: 'Reset your password',
    instruction:
      'Enter this code in Hopword to choose a new password. Your other devices will be signed out.',
  });
}

export function renderSsoVerificationEmail(settings, code) {
  return renderCodeEmail(settings, {
    code,
    codeName: 'sign-in code',
    heading: 'Confirm your email',
    instruction:
      'Enter this code in Hopword to finish signing in with single sign-on. You only need it the first time.',
  });
}

export function renderExistingAccountEmail(settings) {
  return renderEmail({
    subject: 'You already have a Hopword account',
    heading: 'You already have an account',
    blocks: [
      createParagraph(
        "There's no need to create another. Sign in with this address, or reset your password from the sign-in screen.",
      ),
      { type: 'button', text: 'Sign in', url: `${settings.publicUrl}/app/sign-in` },
    ],
    footer: buildRequestFooter(settings),
  });
}

export function renderMissingAccountEmail(settings) {
  return renderEmail({
    subject: 'No Hopword account uses this address',
    heading: "We couldn't find your account",
    blocks: [
      createParagraph(
        "This address has no account, so there's no password to reset. Try another address that you use for work, or create an account from the sign-in screen.",
      ),
      { type: 'button', text: 'Go to sign in', url: `${settings.publicUrl}/app/sign-in` },
    ],
    footer: buildRequestFooter(settings),
  });
}

export function renderInvitationRequiredEmail(settings) {
  return renderEmail({
    subject: 'You need an invitation to join Hopword',
    heading: 'Ask for an invitation',
    blocks: [
      createParagraph(
        "This address can't create an account on its own. Try your work address, or ask an admin of your team to invite this one.",
      ),
    ],
    footer: buildRequestFooter(settings),
  });
}

export function renderInvitationEmail({ publicUrl }, { inviter, invitation }) {
  const { email, role, workspaceName } = invitation;
  const roleName = role === 'admin' ? 'an admin' : 'a member';
  return renderEmail({
    subject: `${inviter.displayName} invited you to ${workspaceName} on Hopword`,
    heading: `Join ${workspaceName} on Hopword`,
    blocks: [
      createParagraph(
        `${inviter.displayName} (${inviter.email}) invited you as ${roleName}. Hopword holds your team's go links: short names, like go/wiki, for the pages you use every day.`,
      ),
      {
        type: 'button',
        text: 'View invitation',
        url: `${publicUrl}/app/join?${new URLSearchParams({ email })}`,
      },
      {
        type: 'link',
        text: 'Open in the phone app',
        url: buildDeepLink('connect', { server: publicUrl, email }),
      },
      createParagraph("If the app doesn't open, enter this server address on its sign-in screen:"),
      { type: 'card', text: publicUrl },
    ],
    footer: `To accept, sign in or create an account with ${email}. If you weren't expecting this, you can ignore it.`,
  });
}
