import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../../../components/EmptyState';
import { RequireLibrary } from '../../../components/RequireLibrary';

export function TagsEmptyState({ query, canManage }) {
  const navigation = useNavigation();
  const addAction = canManage && {
    icon: 'plus',
    label: 'Add tag',
    requiresConnection: true,
    onPress: () => navigation.navigate('TagForm', { name: query }),
  };
  return (
    <RequireLibrary>
      <EmptyState
        icon="tag-multiple-outline"
        title={query ? 'No tags match' : 'No tags yet'}
        hint="Tags group links by department, topic or project. Add one when you save a link."
        action={addAction}
      />
    </RequireLibrary>
  );
}
