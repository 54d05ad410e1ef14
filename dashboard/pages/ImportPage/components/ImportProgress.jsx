import { Caption } from '../../../components/index.js';
import styles from './ImportProgress.module.css';

const ACTIVITY_LABELS = { previewing: 'Checking every row…', importing: 'Saving the links…' };

/** Shows the upload's progress, and then an indeterminate bar while the server works. */
export function ImportProgress({ activity, uploadProgress }) {
  const isUploading = uploadProgress < 1;
  return (
    <label className={styles.progress}>
      <Caption as="span">
        {isUploading
          ? `Uploading… ${Math.round(uploadProgress * 100)}%`
          : ACTIVITY_LABELS[activity]}
      </Caption>
      <progress value={isUploading ? uploadProgress : undefined} />
    </label>
  );
}
