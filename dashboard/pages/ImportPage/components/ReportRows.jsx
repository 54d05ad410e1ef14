import { useId, useState } from 'react';
import { Caption } from '../../../components/index.js';
import styles from './ReportRows.module.css';
import { RowList } from './RowList.jsx';

/** The group that needs the most attention is shown first. */
const GROUP_PRIORITY = ['rejected', 'adjusted', 'created', 'unchanged'];

function listGroups({ createdRows, unchangedRows, rejectedRows }, isImported) {
  const adjustedRows = createdRows.filter(({ adjustments }) => adjustments.length > 0);
  return {
    created: { label: isImported ? 'Created' : 'New', rows: createdRows },
    adjusted: {
      label: 'Adjusted',
      rows: adjustedRows,
      hint: `These count among the ${isImported ? 'created' : 'new'} links.`,
    },
    unchanged: { label: 'Unchanged', rows: unchangedRows },
    rejected: { label: 'Rejected', rows: rejectedRows },
  };
}

/** The count of each outcome, and the rows of the selected one. */
export function ReportRows({ report, isImported }) {
  const radioName = useId();
  const [chosenId, setChosenId] = useState(null);
  const groups = listGroups(report, isImported);
  const selectedId =
    chosenId ?? GROUP_PRIORITY.find((id) => groups[id].rows.length > 0) ?? 'created';
  const { label, rows, hint } = groups[selectedId];
  return (
    <>
      <div role="radiogroup" aria-label="Rows to show" className={styles.groups}>
        {Object.entries(groups).map(([id, group]) => (
          <label key={id} className={styles.group}>
            <input
              type="radio"
              name={radioName}
              checked={id === selectedId}
              onChange={() => setChosenId(id)}
            />
            <span className={styles.count}>{group.rows.length.toLocaleString()}</span> {group.label}
          </label>
        ))}
      </div>
      {rows.length === 0 ? (
        <Caption>No {label.toLowerCase()} rows.</Caption>
      ) : (
        <>
          {hint && <Caption>{hint}</Caption>}
          <RowList key={selectedId} label={`${label} rows`} rows={rows} />
        </>
      )}
    </>
  );
}
