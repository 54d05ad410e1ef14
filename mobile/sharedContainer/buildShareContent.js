import { canCreateLink, MAX_TAGS_PER_LINK, MAX_TITLE_LENGTH } from '@hopword/core';
import { buildTheme } from './buildTheme';

/** The content of share.json: what the iOS share form needs to know. */
export function buildShareContent({ userId, workspace, libraryState, settings }) {
  return {
    theme: buildTheme(settings.accentId),
    userId,
    workspaceId: workspace.id,
    workspaceName: workspace.name,
    canCreateLink: canCreateLink({ workspace, membership: { userId, role: workspace.role } }),
    maxTitleLength: MAX_TITLE_LENGTH,
    maxTagCount: MAX_TAGS_PER_LINK,
    tagNames: libraryState.tags.map((tag) => tag.name),
  };
}
