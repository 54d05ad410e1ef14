import { useEffect, useEffectEvent, useState } from 'react';

/**
 * Accepts a file dropped anywhere in the window, where the browser would otherwise open it.
 * Returns whether one is being dragged over the window.
 */
export function useFileDrop(onDrop) {
  const [isDragging, setIsDragging] = useState(false);

  const handleDragEvent = useEffectEvent((event) => {
    if (!event.dataTransfer.types.includes('Files')) return;
    event.preventDefault();
    setIsDragging(event.type === 'dragover');
    const [file] = event.dataTransfer.files;
    if (event.type === 'drop' && file) onDrop(file);
  });

  useEffect(() => {
    const controller = new AbortController();
    for (const type of ['dragover', 'dragleave', 'drop']) {
      window.addEventListener(type, handleDragEvent, { signal: controller.signal });
    }
    return () => controller.abort();
  }, []);

  return isDragging;
}
