import { useSimilarLinks } from '@hopword/client/react';
import { Chip, ChipGroup } from '../../../components/Chip';
import { useOpenLink } from '../../../hooks/useOpenLink';

/** A mistyped go link leads to Create, so this offers the links that may have been meant. */
export function SimilarLinks({ keyword }) {
  const links = useSimilarLinks(keyword);
  const openLink = useOpenLink();
  if (links.length === 0) return null;
  return (
    <ChipGroup>
      {links.map((link) => (
        <Chip
          key={link.id}
          variant="selected"
          icon="open-in-new"
          label={`Did you mean go/${link.keyword}?`}
          onPress={() => openLink(link.keyword)}
        />
      ))}
    </ChipGroup>
  );
}
