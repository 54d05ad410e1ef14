import { Banner } from './Banner';

const MAX_LISTED_LINKS = 3;

export function SameUrlNotice({ links }) {
  if (links.length === 0) return null;
  const names = links.slice(0, MAX_LISTED_LINKS).map((link) => `go/${link.keyword}`);
  return (
    <Banner
      tone="warning"
      icon="information-outline"
      message={`This page already has ${names.join(', ')}`}
    />
  );
}
