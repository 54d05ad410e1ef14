import { useMutation } from '@tanstack/react-query';
import { Banner } from '../../../components/Banner.jsx';
import { Button } from '../../../components/Button.jsx';

export function CreatedBanner({ link }) {
  const goLink = `go/${link.keyword}`;
  const copy = useMutation({ mutationFn: () => navigator.clipboard.writeText(goLink) });
  const copyButton = (
    <Button variant="text" onClick={() => copy.mutate()}>
      {copy.isSuccess ? 'Copied' : 'Copy'}
    </Button>
  );
  return (
    <Banner tone="success" action={copyButton}>
      Created {goLink}
    </Banner>
  );
}
