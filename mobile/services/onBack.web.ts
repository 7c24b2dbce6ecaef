const handlers: (() => boolean)[] = [];

function onKeyDown({ key, repeat }: KeyboardEvent): void {
  // An open modal takes Escape for itself.
  if (key === 'Escape' && !repeat && !document.querySelector('[aria-modal="true"]'))
    handlers.some((handler) => handler());
}

/** Handlers are asked newest first, until one returns true. Returns the way to unsubscribe. */
export function onBack(handler: () => boolean): () => void {
  document.addEventListener('keydown', onKeyDown);
  handlers.unshift(handler);
  return () => void handlers.splice(handlers.indexOf(handler), 1);
}
