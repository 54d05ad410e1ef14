export const ROLE_LABELS = { member: 'Member', admin: 'Admin' };
export const ROLE_OPTIONS = Object.entries(ROLE_LABELS).map(([id, label]) => ({ id, label }));

export const SESSION_TYPE_LABELS = { token: 'App', cookie: 'Browser', extension: 'Extension' };

export const MEMBER_PERMISSIONS = [
  {
    field: 'membersCanCreate',
    label: 'Members can create links',
    caption: 'When off, only admins add to the library.',
  },
  {
    field: 'membersCanEdit',
    label: 'Members can edit their links',
    caption: 'Those they created, unless locked.',
  },
  {
    field: 'membersCanDelete',
    label: 'Members can delete their links',
    caption: 'They can also restore them from Trash.',
  },
];

export function getSessionName({ deviceName, type }) {
  return deviceName || SESSION_TYPE_LABELS[type];
}
