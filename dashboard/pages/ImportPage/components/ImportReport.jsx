import { getErrorMessage } from '@hopword/client';
import { formatCount } from '@hopword/core';
import { mdiTrayArrowDown } from '@mdi/js';
import { Banner, Button, ButtonRow, SegmentedControl } from '../../../components/index.js';
import { ImportProgress } from './ImportProgress.jsx';
import styles from './ImportReport.module.css';
import { ReportRows } from './ReportRows.jsx';

const DATE_ORDER_OPTIONS = [
  { id: 'dmy', label: 'Day first' },
  { id: 'mdy', label: 'Month first' },
];

/** What the import adds, such as "3 links"; null when it adds nothing. */
function describeAdditions({ createdCount, createdTagCount, createdClassificationCount }) {
  if (createdCount > 0) return formatCount(createdCount, 'link');
  if (createdTagCount > 0) return formatCount(createdTagCount, 'tag');
  if (createdClassificationCount === 0) return null;
  return formatCount(createdClassificationCount, 'classification');
}

function downloadRejectedRows(file, rejectedCsv) {
  const anchor = document.createElement('a');
  anchor.href = URL.createObjectURL(new Blob([rejectedCsv], { type: 'text/csv' }));
  anchor.download = `${file.name.replace(/\.[^.]*$/, '')}-rejected.csv`;
  anchor.click();
  URL.revokeObjectURL(anchor.href);
}

// The control that had the focus disappears with the previous step.
const focusElement = (element) => element?.focus();

function Summary({ report, isImported }) {
  const additions = describeAdditions(report);
  const rejectedCount = report.rejectedRows.length;
  const rejectedText = formatCount(rejectedCount, 'row');
  let text = 'There is nothing new to import.';
  if (additions) text = isImported ? `Imported ${additions}.` : `Ready to import ${additions}.`;
  return (
    <div ref={focusElement} tabIndex={-1} className={styles.summary}>
      <Banner tone={isImported ? 'success' : 'info'}>
        <strong>{text}</strong>{' '}
        {rejectedCount > 0 &&
          `${rejectedText} can’t be imported: download, fix and import ${rejectedCount === 1 ? 'it' : 'them'} again.`}
        {report.notices.map(({ code, message }) => (
          <p key={code}>{message}</p>
        ))}
      </Banner>
    </div>
  );
}

/** The preview of an import, or its result. It takes the value of `useImport`. */
export function ImportReport(importState) {
  const { file, report, error, activity, dateOrder, isImported } = importState;
  const additions = describeAdditions(report);
  const hasAmbiguousDates = report.rejectedRows.some(({ code }) => code === 'ambiguous_date');
  return (
    <>
      <Summary report={report} isImported={isImported} />
      {!isImported && (hasAmbiguousDates || dateOrder) && (
        <SegmentedControl
          label="How does this file write dates?"
          options={DATE_ORDER_OPTIONS}
          value={dateOrder}
          onChange={(newOrder) => activity !== 'importing' && importState.changeDateOrder(newOrder)}
        />
      )}
      {error && <Banner tone="error">{getErrorMessage(error)}</Banner>}
      {activity ? (
        <ImportProgress {...importState} />
      ) : (
        <ButtonRow className={styles.actions}>
          {isImported && (
            <Button variant="primary" to="/">
              View links
            </Button>
          )}
          {!isImported && additions && (
            <Button variant="primary" requiresConnection onClick={importState.confirmImport}>
              Import {additions}
            </Button>
          )}
          {report.rejectedCsv && (
            <Button
              icon={mdiTrayArrowDown}
              onClick={() => downloadRejectedRows(file, report.rejectedCsv)}
            >
              Download rejected rows
            </Button>
          )}
        </ButtonRow>
      )}
      <ReportRows report={report} isImported={isImported} />
    </>
  );
}
