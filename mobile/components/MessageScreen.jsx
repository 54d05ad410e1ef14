import { EmptyState } from './EmptyState';
import { NavigationBar } from './NavigationBar';
import { Screen } from './Screen';

/** A stack screen whose subject is missing or not permitted. It takes EmptyState's props. */
export function MessageScreen(props) {
  return (
    <Screen>
      <NavigationBar />
      <EmptyState {...props} />
    </Screen>
  );
}
