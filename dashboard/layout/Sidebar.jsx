import { useAccountState, useTagCounts, useTagSections, useWorkspace } from '@hopword/client/react';
import { compareNames, FILTERS, formatCount } from '@hopword/core';
import {
  mdiCogOutline,
  mdiDotsHorizontal,
  mdiKeyboardOutline,
  mdiPound,
  mdiTagMultipleOutline,
  mdiTrashCanOutline,
  mdiUnfoldMoreHorizontal,
  mdiWeb,
} from '@mdi/js';
import { Link, useLocation } from 'react-router';
import { Caption, Icon, LetterTile, Pressable, SectionLabel } from '../components/index.js';
import { FILTER_ICONS } from '../utils/filterIcons.js';
import { getLibraryPath, parseLibraryView } from '../utils/paths.js';
import styles from './Sidebar.module.css';

const MAX_TAGS_PER_SECTION = 12;
const BROWSER_SETUP_PATH = '/settings/browser';

function SidebarItem({ icon, label, count, isCurrent, ...props }) {
  return (
    <Pressable aria-current={isCurrent ? 'page' : undefined} className={styles.item} {...props}>
      <Icon path={icon} />
      <span className={styles.itemLabel}>{label}</span>
      {count !== undefined && <span className={styles.count}>{count.toLocaleString()}</span>}
    </Pressable>
  );
}

function WorkspaceLink() {
  const workspace = useWorkspace();
  const invitationCount = useAccountState((state) => state.invitations.length);
  const displayName = useAccountState((state) => state.user.displayName);
  return (
    <Link to="/workspaces" title="Switch workspace" className={styles.workspace}>
      <LetterTile text={workspace.name} size={32} />
      <span className={styles.workspaceText}>
        <strong className="truncated">{workspace.name}</strong>
        <Caption as="span" className="truncated">
          {invitationCount > 0 ? formatCount(invitationCount, 'new invitation') : displayName}
        </Caption>
      </span>
      <Icon path={mdiUnfoldMoreHorizontal} label="Switch workspace" />
    </Link>
  );
}

/** Lists the most used tags of each classification; the Tags page has the rest. */
function TagSections({ currentTagId }) {
  const sections = useTagSections('').filter(({ tags }) => tags.length > 0);
  const linkCounts = useTagCounts();
  const getLinkCount = (tag) => linkCounts.get(tag.id) ?? 0;

  function listMostUsedTags(tags) {
    const rankedTags = tags.toSorted((first, second) => getLinkCount(second) - getLinkCount(first));
    return rankedTags.slice(0, MAX_TAGS_PER_SECTION).sort(compareNames);
  }

  return sections.map(({ classification, title, tags }) => (
    <div key={classification?.id ?? title} role="group" aria-label={title}>
      <SectionLabel as="p" className={styles.sectionLabel}>
        {title}
      </SectionLabel>
      {listMostUsedTags(tags).map((tag) => (
        <SidebarItem
          key={tag.id}
          to={getLibraryPath({ tagId: tag.id })}
          icon={mdiPound}
          label={tag.name}
          count={getLinkCount(tag)}
          isCurrent={tag.id === currentTagId}
        />
      ))}
      {tags.length > MAX_TAGS_PER_SECTION && (
        <SidebarItem
          to="/tags"
          icon={mdiDotsHorizontal}
          label={formatCount(tags.length - MAX_TAGS_PER_SECTION, 'more tag')}
        />
      )}
    </div>
  ));
}

export function Sidebar({ onShowShortcuts }) {
  const { pathname, search } = useLocation();
  const view = pathname === '/' ? parseLibraryView(search) : {};
  const isBrowserSetup = pathname === BROWSER_SETUP_PATH;
  return (
    <nav aria-label="Sidebar" className={styles.sidebar}>
      <WorkspaceLink />
      <div className={styles.library}>
        {FILTERS.map(({ id, label }) => (
          <SidebarItem
            key={id}
            to={getLibraryPath({ filterId: id })}
            icon={FILTER_ICONS[id]}
            label={label}
            isCurrent={id === view.filterId}
          />
        ))}
        <TagSections currentTagId={view.tagId} />
      </div>
      <div className={styles.footer}>
        <SidebarItem
          to="/tags"
          icon={mdiTagMultipleOutline}
          label="Tags"
          isCurrent={pathname === '/tags'}
        />
        <SidebarItem
          to="/trash"
          icon={mdiTrashCanOutline}
          label="Trash"
          isCurrent={pathname === '/trash'}
        />
        <SidebarItem
          to={BROWSER_SETUP_PATH}
          icon={mdiWeb}
          label="Set up go/"
          isCurrent={isBrowserSetup}
        />
        <SidebarItem icon={mdiKeyboardOutline} label="Shortcuts" onClick={onShowShortcuts} />
        <SidebarItem
          to="/settings/account"
          icon={mdiCogOutline}
          label="Settings"
          isCurrent={pathname.startsWith('/settings') && !isBrowserSetup}
        />
      </div>
    </nav>
  );
}
