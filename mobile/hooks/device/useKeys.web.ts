import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { createListeners } from '@/services/listeners';
import { useIsDesk } from './useIsDesk';
import type * as native from './useKeys';

const offKey = 'keys-off';
const settingChanges = createListeners();
const areKeysOn = (): boolean => localStorage.getItem(offKey) === null;

function toggle(): void {
  if (areKeysOn()) localStorage.setItem(offKey, 'true');
  else localStorage.removeItem(offKey);
  settingChanges.emit();
}

// Speech input can type a letter anywhere, so single-key shortcuts must have an off switch (WCAG 2.1.4).
export const useKeysSetting: typeof native.useKeysSetting = function useKeysSetting() {
  const isOn = useSyncExternalStore(settingChanges.subscribe, areKeysOn);
  return useIsDesk() ? { isOn, toggle } : null;
};

/** These type nothing, so they count in a field too. */
const heardInFields = ['Enter', 'Escape', 'Tab'];

function isShortcut(event: KeyboardEvent): boolean {
  const { key, target, altKey, ctrlKey, metaKey, shiftKey } = event;
  // Safari sends the Enter that ends a Chinese word after the composition is over, with this code.
  const isComposing = event.isComposing || event.keyCode === 229;
  const isTyping = target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement;
  if (altKey || ctrlKey || metaKey || (shiftKey && key !== 'Tab') || isComposing) return false;
  return (!isTyping || heardInFields.includes(key)) && !document.querySelector('[aria-modal=true]');
}

export const useKeys: typeof native.useKeys = function useKeys(handlers) {
  const isFocused = useIsFocused();
  const isOn = useKeysSetting()?.isOn;

  const hear = useEffectEvent((event: KeyboardEvent) => {
    // A browser that fills in a field sends an event with no key.
    const handler = handlers[event.key?.length === 1 ? event.key.toLowerCase() : event.key];
    if (!handler || !isShortcut(event) || handler() === false) return;
    event.preventDefault();
    event.stopPropagation();
  });

  useEffect(() => {
    if (!isFocused || !isOn) return;
    const listening = new AbortController();
    // Ahead of the focused control, which would take Enter for a press.
    window.addEventListener('keydown', (event) => hear(event), { capture: true, signal: listening.signal });
    return () => listening.abort();
  }, [isFocused, isOn]);
};
