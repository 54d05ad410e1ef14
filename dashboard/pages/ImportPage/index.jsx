import { useWorkspace } from '@hopword/client/react';
import { ExportCard } from './components/ExportCard.jsx';
import { ImportCard } from './components/ImportCard.jsx';

export function ImportPage() {
  const { id } = useWorkspace();
  return (
    <>
      {/* The key discards a preview that was made for another workspace. */}
      <ImportCard key={id} workspaceId={id} />
      <ExportCard workspaceId={id} />
    </>
  );
}
