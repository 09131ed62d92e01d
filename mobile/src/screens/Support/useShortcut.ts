import { useEffectEvent, useLayoutEffect } from 'react';

/** Calls `handler` on `key`, unless it is typed in a field, with a modifier or under a dialog. */
export function useShortcut(key: string, handler: () => void, isEnabled = true): void {
  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    if (!isEnabled || event.key.toLowerCase() !== key.toLowerCase()) return;
    if (event.ctrlKey || event.metaKey || event.altKey) return;
    const isTyping = (event.target as Element).matches('input, textarea, select');
    if (isTyping || document.querySelector('[aria-modal="true"]')) return;
    event.preventDefault();
    handler();
  });

  // Before the paint, so that a key pressed as soon as the screen shows is not lost.
  useLayoutEffect(() => {
    const listener = (event: KeyboardEvent) => handleKeyDown(event);
    window.addEventListener('keydown', listener);
    return () => window.removeEventListener('keydown', listener);
  }, []);
}
