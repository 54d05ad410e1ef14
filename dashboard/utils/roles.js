export const ROLE_OPTIONS = [
  { id: 'member', label: 'Member' },
  { id: 'admin', label: 'Admin' },
];

export function getRoleLabel(role) {
  return ROLE_OPTIONS.find(({ id }) => id === role).label;
}
