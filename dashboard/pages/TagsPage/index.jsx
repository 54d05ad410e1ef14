import { useAccess, useTagCounts, useTags, useTagSections } from '@hopword/client/react';
import { formatCount, isAdmin } from '@hopword/core';
import { mdiMagnify, mdiPlus, mdiTagMultipleOutline } from '@mdi/js';
import { useState } from 'react';
import {
  Button,
  ButtonRow,
  Caption,
  EmptyState,
  Page,
  RequireLibrary,
  SearchField,
} from '../../components/index.js';
import { ClassificationDialog, TagDialog } from './components/TagDialogs.jsx';
import { TagSection } from './components/TagSection.jsx';

export function TagsPage() {
  const access = useAccess();
  const [query, setQuery] = useState('');
  // An item without an id is a new one.
  const [editedTag, setEditedTag] = useState(null);
  const [editedClassification, setEditedClassification] = useState(null);
  const sections = useTagSections(query);
  const linkCounts = useTagCounts();
  const tagCount = useTags().length;
  const canManage = isAdmin(access);

  return (
    <Page
      title={access.workspace.name}
      section="Tags"
      actions={<Caption>{formatCount(tagCount, 'tag')}</Caption>}
    >
      <SearchField label="Search tags" value={query} onChange={setQuery} />
      <RequireLibrary>
        {canManage && (
          <ButtonRow>
            <Button
              variant="primary"
              icon={mdiPlus}
              requiresConnection
              onClick={() => setEditedTag({ name: query })}
            >
              Add tag
            </Button>
            <Button
              icon={mdiPlus}
              requiresConnection
              onClick={() => setEditedClassification({ name: '' })}
            >
              Add classification
            </Button>
          </ButtonRow>
        )}
        {sections.map((section) => (
          <TagSection
            key={section.classification?.id ?? section.title}
            section={section}
            linkCounts={linkCounts}
            canManage={canManage}
            onEditTag={setEditedTag}
            onEditClassification={setEditedClassification}
          />
        ))}
        {sections.length === 0 && query && (
          <EmptyState
            icon={mdiMagnify}
            title="No matching tags"
            hint="Check the spelling, or try fewer words."
          />
        )}
        {sections.length === 0 && !query && (
          <EmptyState
            icon={mdiTagMultipleOutline}
            title="No tags yet"
            hint="Tags group links by department, topic or project. Add one when you create or edit a link."
          />
        )}
      </RequireLibrary>
      {editedTag && <TagDialog tag={editedTag} onClose={() => setEditedTag(null)} />}
      {editedClassification && (
        <ClassificationDialog
          classification={editedClassification}
          onClose={() => setEditedClassification(null)}
        />
      )}
    </Page>
  );
}
