export const ROLE_LABELS = { member: 'Member', admin: 'Admin' };
