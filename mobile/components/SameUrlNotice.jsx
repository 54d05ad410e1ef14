import { Banner } from './Banner';

export function SameUrlNotice({ links }) {
  if (links.length === 0) return null;
  const names = links.map((link) => `go/${link.keyword}`);
  return (
    <Banner
      tone="warning"
      icon="information-outline"
      message={`This page already has ${names.join(', ')}`}
    />
  );
}
