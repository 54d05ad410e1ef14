import { useAccount } from '@hopword/client/react';
import { mdiTrayArrowDown } from '@mdi/js';
import { Button, Card, CardList, CardRow } from '../../../components/index.js';

const EXPORT_FORMATS = [
  { id: 'csv', label: 'Spreadsheet (CSV)', caption: 'For Excel or Google Sheets' },
  { id: 'json', label: 'Complete (JSON)', caption: 'Every field, tag and classification' },
  { id: 'html', label: 'Bookmarks (HTML)', caption: 'For any browser' },
];

export function ExportCard({ workspaceId }) {
  const { api } = useAccount();
  return (
    <Card
      icon={mdiTrayArrowDown}
      title="Export links"
      caption="Everything in this workspace except Trash."
    >
      <CardList>
        {EXPORT_FORMATS.map(({ id, label, caption }) => (
          <CardRow key={id} label={label} caption={caption}>
            <Button
              isCompact
              requiresConnection
              download
              href={api.getExportUrl(workspaceId, id)}
              aria-label={`Download ${label}`}
            >
              Download
            </Button>
          </CardRow>
        ))}
      </CardList>
    </Card>
  );
}
