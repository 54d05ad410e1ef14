import { useLibrary } from '@hopword/client/react';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useConfirmedAction } from '../../../hooks/useConfirmedAction';

/** The admin's action sheets. `menu` is the open one, as `{ title, actions }`. */
export function useTagMenus() {
  const library = useLibrary();
  const navigation = useNavigation();
  const runConfirmedAction = useConfirmedAction();
  const [menu, setMenu] = useState(null);

  const createFormAction = (label, icon, screenName, params) => ({
    label,
    icon,
    requiresConnection: true,
    onPress: () => navigation.navigate(screenName, params),
  });

  const createDeleteAction = ({ name, message, onConfirm }) => ({
    label: 'Delete',
    icon: 'trash-can-outline',
    isDestructive: true,
    requiresConnection: true,
    onPress: () =>
      runConfirmedAction({ title: `Delete ${name}?`, message, confirmLabel: 'Delete' }, onConfirm),
  });

  function showAddMenu() {
    const actions = [
      createFormAction('Add tag', 'tag-plus-outline', 'TagForm', {}),
      createFormAction('Add classification', 'folder-plus-outline', 'ClassificationForm', {}),
    ];
    setMenu({ title: 'Organize your links', actions });
  }

  function showTagMenu(tag) {
    const actions = [
      createFormAction('Rename or move', 'pencil-outline', 'TagForm', tag),
      createDeleteAction({
        name: tag.name,
        message: 'The tag is removed from its links. No link is deleted.',
        onConfirm: () => library.deleteTag(tag.id),
      }),
    ];
    setMenu({ title: tag.name, actions });
  }

  function showClassificationMenu(classification) {
    const actions = [
      createFormAction('Add tag here', 'tag-plus-outline', 'TagForm', {
        classificationId: classification.id,
      }),
      createFormAction('Rename', 'pencil-outline', 'ClassificationForm', classification),
      createDeleteAction({
        name: classification.name,
        message: 'Its tags and their links stay.',
        onConfirm: () => library.deleteClassification(classification.id),
      }),
    ];
    setMenu({ title: classification.name, actions });
  }

  return { menu, closeMenu: () => setMenu(null), showAddMenu, showTagMenu, showClassificationMenu };
}
