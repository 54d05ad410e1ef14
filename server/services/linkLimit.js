import { AppError, MAX_LINKS_PER_WORKSPACE } from '@hopword/core';

export function assertWithinLinkLimit(linkCount) {
  if (linkCount <= MAX_LINKS_PER_WORKSPACE) return;
  const message = `A workspace and an import each hold at most ${MAX_LINKS_PER_WORKSPACE} links`;
  throw new AppError('payload_too_large', message, { maxLinks: MAX_LINKS_PER_WORKSPACE });
}
