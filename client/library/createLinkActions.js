/** The one-tap actions on a link. They never throw: a failure reverts and shows a toast. */
export function createLinkActions({ library, toasts }) {
  const { runAction, showToast, dismissToast } = toasts;

  function restoreLink(link) {
    return runAction(() => library.restoreLink(link));
  }

  function deleteLink(link) {
    return runAction(async () => {
      const toastId = showToast({
        message: `Deleted go/${link.keyword}`,
        tone: 'info',
        action: { label: 'Undo', onPress: () => restoreLink(link) },
      });
      try {
        await library.deleteLink(link.id);
      } catch (error) {
        dismissToast(toastId);
        throw error;
      }
    });
  }

  function toggleFavorite(link) {
    const isFavorite = library.store.getState().favoriteIds.has(link.id);
    return runAction(() => library.setFavorite(link.id, !isFavorite));
  }

  return {
    restoreLink,
    deleteLink,
    toggleFavorite,
    togglePinned: (link) => runAction(() => library.updateLink(link.id, { pinned: !link.pinned })),
    toggleLocked: (link) => runAction(() => library.updateLink(link.id, { locked: !link.locked })),
  };
}
