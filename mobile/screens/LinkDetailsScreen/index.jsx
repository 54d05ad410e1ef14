import { useLink } from '@hopword/client/react';
import { MessageScreen } from '../../components/MessageScreen';
import { LinkDetails } from './components/LinkDetails';

export function LinkDetailsScreen({ route }) {
  const link = useLink(route.params.linkId);
  if (link) return <LinkDetails link={link} />;
  return (
    <MessageScreen
      icon="link-variant-off"
      title="This link was deleted"
      hint="It can be restored from Trash on the desktop dashboard."
    />
  );
}
