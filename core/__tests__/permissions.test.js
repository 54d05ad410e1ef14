import { describe, expect, it } from 'vitest';
import {
  canApplyLinkChanges,
  canCreateLink,
  canDeleteLink,
  canEditLink,
  getLinkPermissions,
} from '../index.js';

const ALL_ON = { membersCanCreate: true, membersCanEdit: true, membersCanDelete: true };

function buildAccess({ role = 'member', isCreator = true, locked = false, permissions }) {
  return {
    membership: { userId: 'me', role },
    workspace: { ...ALL_ON, ...permissions },
    link: { creatorId: isCreator ? 'me' : 'other', locked },
  };
}

describe.each([
  ['canEditLink', canEditLink, 'membersCanEdit'],
  ['canDeleteLink', canDeleteLink, 'membersCanDelete'],
])('%s', (_name, isAllowed, setting) => {
  it.each([
    [
      'an admin, whatever else holds',
      { role: 'admin', isCreator: false, locked: true, permissions: { [setting]: false } },
      true,
    ],
    ['the creator', {}, true],
    ['another member', { isCreator: false }, false],
    ['the creator of a locked link', { locked: true }, false],
    ['the creator when the setting is off', { permissions: { [setting]: false } }, false],
  ])('decides for %s', (_description, options, expected) => {
    expect(isAllowed(buildAccess(options))).toBe(expected);
  });
});

describe('canCreateLink', () => {
  it.each([
    ['admin', false, true],
    ['member', true, true],
    ['member', false, false],
  ])('decides for the role %s with membersCanCreate %s', (role, membersCanCreate, expected) => {
    expect(canCreateLink(buildAccess({ role, permissions: { membersCanCreate } }))).toBe(expected);
  });
});

describe('getLinkPermissions', () => {
  it('decides each action by its own rule', () => {
    const access = buildAccess({ permissions: { membersCanDelete: false } });

    expect(getLinkPermissions(access)).toEqual({
      canEdit: true,
      canDelete: false,
      canPin: false,
      canLock: false,
    });
  });
});

describe('canApplyLinkChanges', () => {
  it.each(['pinned', 'locked'])('lets only an admin change %s', (field) => {
    const changes = { [field]: true };

    expect(canApplyLinkChanges({ ...buildAccess({ role: 'admin' }), changes })).toBe(true);
    expect(canApplyLinkChanges({ ...buildAccess({}), changes })).toBe(false);
  });

  it.each(['pinned', 'locked'])('refuses %s: false from a member', (field) => {
    expect(canApplyLinkChanges({ ...buildAccess({}), changes: { [field]: false } })).toBe(false);
  });

  it("refuses a member's change to another user's link", () => {
    const access = buildAccess({ isCreator: false });

    expect(canApplyLinkChanges({ ...access, changes: { title: 'New' } })).toBe(false);
  });

  it('requires the permission to create for keeping an alias', () => {
    const access = buildAccess({ permissions: { membersCanCreate: false } });

    expect(canApplyLinkChanges({ ...access, changes: { keepAlias: true } })).toBe(false);
  });
});
