import { mdiFileUploadOutline } from '@mdi/js';
import { useRef } from 'react';
import { Button, Caption, Icon } from '../../../components/index.js';
import { MAX_FILE_SIZE_LABEL } from '../loadUpload.js';
import styles from './DropZone.module.css';

export function DropZone({ isDragging, onChooseFile }) {
  const inputRef = useRef(null);

  function handleChange({ target }) {
    if (target.files.length > 0) onChooseFile(target.files[0]);
    // Choosing the same file again, once it is fixed, must fire another change event.
    target.value = '';
  }

  return (
    <>
      <div className={styles.zone} data-dragging={isDragging}>
        <Icon path={mdiFileUploadOutline} size={36} />
        <div>
          <strong>Drop a file here</strong>
          <Caption>CSV, JSON or HTML, up to {MAX_FILE_SIZE_LABEL}</Caption>
        </div>
        <Button variant="primary" requiresConnection onClick={() => inputRef.current.click()}>
          Choose a file
        </Button>
        <input ref={inputRef} type="file" hidden onChange={handleChange} />
      </div>
      <Caption>
        Use an export from golink, Trotto, GoLinks.io, Slash, Shlink, YOURLS or Hopword, your
        browser’s bookmarks, or a spreadsheet with a <strong>keyword</strong> and a{' '}
        <strong>url</strong> column. Columns for title, description, tags, owner, created and visits
        are optional.
      </Caption>
    </>
  );
}
