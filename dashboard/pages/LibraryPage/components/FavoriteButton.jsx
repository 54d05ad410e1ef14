import { useIsFavorite, useLinkActions } from '@hopword/client/react';
import { mdiStar, mdiStarOutline } from '@mdi/js';
import { IconButton } from '../../../components/index.js';

export function FavoriteButton({ link, ...props }) {
  const isFavorite = useIsFavorite(link.id);
  const { toggleFavorite } = useLinkActions();
  return (
    <IconButton
      label="Favorite"
      icon={isFavorite ? mdiStar : mdiStarOutline}
      aria-pressed={isFavorite}
      requiresConnection
      onClick={() => toggleFavorite(link)}
      {...props}
    />
  );
}
