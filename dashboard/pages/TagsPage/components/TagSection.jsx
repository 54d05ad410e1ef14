import { formatCount } from '@hopword/core';
import { mdiFolderOutline, mdiPencilOutline, mdiPlus, mdiPound, mdiTagOutline } from '@mdi/js';
import { Link } from 'react-router';
import { ButtonRow, Caption, Card, Icon, IconButton } from '../../../components/index.js';
import { getLibraryPath } from '../../../utils/paths.js';
import styles from './TagSection.module.css';

export function TagSection({
  section: { classification, title, tags },
  linkCounts,
  canManage,
  onEditTag,
  onEditClassification,
}) {
  const buttons = canManage && classification && (
    <ButtonRow>
      <IconButton
        label={`Add a tag to ${title}`}
        icon={mdiPlus}
        requiresConnection
        onClick={() => onEditTag({ name: '', classificationId: classification.id })}
      />
      <IconButton
        label={`Edit classification ${title}`}
        icon={mdiPencilOutline}
        requiresConnection
        onClick={() => onEditClassification(classification)}
      />
    </ButtonRow>
  );
  return (
    <Card
      icon={classification ? mdiFolderOutline : mdiTagOutline}
      title={title}
      caption={tags.length > 0 ? formatCount(tags.length, 'tag') : 'No tags yet'}
      action={buttons}
    >
      {tags.length > 0 && (
        <ul className={styles.tags}>
          {tags.map((tag) => (
            <li key={tag.id} className={styles.tag}>
              <Link to={getLibraryPath({ tagId: tag.id })} className={styles.link}>
                <Icon path={mdiPound} size={16} />
                <strong>{tag.name}</strong>
                <Caption as="span">{formatCount(linkCounts.get(tag.id) ?? 0, 'link')}</Caption>
              </Link>
              {canManage && (
                <IconButton
                  label={`Edit tag ${tag.name}`}
                  icon={mdiPencilOutline}
                  requiresConnection
                  onClick={() => onEditTag(tag)}
                />
              )}
            </li>
          ))}
        </ul>
      )}
    </Card>
  );
}
