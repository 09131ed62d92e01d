import { useEffect, useEffectEvent } from 'react';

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

  useEffect(() => {
    const listener = (event: KeyboardEvent) => handleKeyDown(event);
    window.addEventListener('keydown', listener);
    return () => window.removeEventListener('keydown', listener);
  }, []);
}
