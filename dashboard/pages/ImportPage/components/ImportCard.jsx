import { getErrorMessage, isRetryableError } from '@hopword/client';
import { mdiTrayArrowUp } from '@mdi/js';
import { Banner, Button, Card } from '../../../components/index.js';
import { useFileDrop } from '../hooks/useFileDrop.js';
import { useImport } from '../hooks/useImport.js';
import { DropZone } from './DropZone.jsx';
import { ImportProgress } from './ImportProgress.jsx';
import { ImportReport } from './ImportReport.jsx';

function FileError({ file, error, onRetry }) {
  const retryButton = isRetryableError(error) && (
    <Button isCompact onClick={onRetry}>
      Try again
    </Button>
  );
  return (
    <Banner tone="error" action={retryButton}>
      <strong>Couldn’t check {file.name}.</strong> {getErrorMessage(error)}
    </Banner>
  );
}

export function ImportCard({ workspaceId }) {
  const importState = useImport(workspaceId);
  const { file, report, error, activity, isImported, previewFile, resetImport } = importState;
  const isDragging = useFileDrop((droppedFile) => {
    if (activity !== 'importing') previewFile(droppedFile);
  });
  const hasFile = Boolean(report || activity);

  function renderStep() {
    if (report) return <ImportReport key={isImported ? 'result' : 'preview'} {...importState} />;
    if (activity) return <ImportProgress {...importState} />;
    return (
      <>
        {error && <FileError file={file} error={error} onRetry={() => previewFile(file)} />}
        <DropZone isDragging={isDragging} onChooseFile={previewFile} />
      </>
    );
  }

  return (
    <Card
      icon={mdiTrayArrowUp}
      title="Import links"
      caption={hasFile ? file.name : 'You see a preview first. Existing links are never changed.'}
      action={
        hasFile && (
          <Button isCompact disabled={activity === 'importing'} onClick={resetImport}>
            {isImported ? 'Done' : 'Cancel'}
          </Button>
        )
      }
    >
      {renderStep()}
    </Card>
  );
}
