import { Button, StandalonePage } from '../../components/index.js';

export function NotFoundPage() {
  return (
    <StandalonePage
      title="Page not found"
      description="Check the address, or search your team's links."
    >
      <Button variant="primary" to="/">
        Open the library
      </Button>
    </StandalonePage>
  );
}

export function ErrorPage() {
  return (
    <StandalonePage
      title="Something went wrong"
      description="Your saved links are safe. Reload to carry on."
    >
      <Button variant="primary" onClick={() => window.location.reload()}>
        Reload
      </Button>
    </StandalonePage>
  );
}
