import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ShareForm } from './components/ShareForm';
import { ShareHeader } from './components/ShareHeader';

/** `initialValues` is null when the shared text has no web address. */
export function ShareInScreen({ navigation, route }) {
  const { initialValues } = route.params;
  if (initialValues) return <ShareForm initialValues={initialValues} />;
  return (
    <Screen>
      <ShareHeader />
      <EmptyState
        icon="link-variant-off"
        title="No web address found"
        hint="Share a web page, or text that has its address."
        action={{ label: 'Type an address', onPress: () => navigation.replace('LinkForm', {}) }}
      />
    </Screen>
  );
}
