import {
  mdiAccountOutline,
  mdiHistory,
  mdiLinkVariant,
  mdiLockOutline,
  mdiPinOutline,
  mdiStarOutline,
  mdiTrendingUp,
} from '@mdi/js';

export const FILTER_ICONS = {
  all: mdiLinkVariant,
  favorites: mdiStarOutline,
  recent: mdiHistory,
  top: mdiTrendingUp,
  pinned: mdiPinOutline,
  mine: mdiAccountOutline,
  locked: mdiLockOutline,
};
