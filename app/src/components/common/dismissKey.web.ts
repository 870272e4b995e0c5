/** Listens for Escape until the returned function is called. */
export function onDismissKey(dismiss: () => void): () => void {
  const listener = (event: KeyboardEvent): void => {
    if (event.key === 'Escape') dismiss();
  };
  document.addEventListener('keyup', listener);
  return () => document.removeEventListener('keyup', listener);
}
