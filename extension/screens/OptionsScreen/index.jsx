import { useQuery } from '@tanstack/react-query';
import { sendMessage } from '../../utils/sendMessage.js';
import { ConnectedPage } from './components/ConnectedPage.jsx';
import { ConnectPage } from './components/ConnectPage.jsx';

export function OptionsScreen() {
  const {
    data: connection,
    isPending,
    refetch,
  } = useQuery({
    queryKey: ['connection'],
    queryFn: () => sendMessage('describeConnection'),
  });
  if (isPending) return null;
  if (!connection?.isConnected) return <ConnectPage lastServerUrl={connection?.serverUrl} />;
  return <ConnectedPage connection={connection} onDisconnected={refetch} />;
}
