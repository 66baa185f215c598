import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useRef } from 'react';
import type { HostInstance } from 'react-native';

import { useServices } from './useServices';

/** Native views mount after React's effects, and only a mounted view can take the focus. */
export const focusDelayMs = 100;
/** Follows a focus change, which would cut the speech off, and skips text that is soon replaced. */
export const announcementDelayMs = 400;

/** Spoken in order. Absent parts are left out. */
type Phrases = readonly (string | undefined)[];

function useAnnouncer(phrases: Phrases, options: { isChangeOnly: boolean; isEnabled: boolean }) {
  const { screenReader } = useServices();
  const navigation = use(NavigationContext);
  const { isChangeOnly, isEnabled } = options;
  const text = phrases.filter(Boolean).join(', ');
  const previousTextRef = useRef(isChangeOnly ? text : '');

  useEffect(() => {
    const hasChanged = text !== previousTextRef.current;
    previousTextRef.current = text;
    if (!text || !hasChanged || !isEnabled || !screenReader.isEnabled()) return;
    const timer = setTimeout(() => {
      const isScreenCovered = navigation?.isFocused() === false;
      if (!isScreenCovered) screenReader.announce(text);
    }, announcementDelayMs);
    return () => clearTimeout(timer);
  }, [isEnabled, navigation, screenReader, text]);
}

/** Speaks `phrases` when the component mounts and whenever they change. */
export function useAnnouncement(phrases: Phrases, isEnabled = true): void {
  useAnnouncer(phrases, { isChangeOnly: false, isEnabled });
}

/** Speaks `phrases` whenever they change, but not when the component mounts. */
export function useChangeAnnouncement(phrases: Phrases, isEnabled = true): void {
  useAnnouncer(phrases, { isChangeOnly: true, isEnabled });
}

/** Moves the screen reader to the returned ref's view on mount. The view must be `accessible`. */
export function useInitialFocus<View extends HostInstance>(isEnabled = true) {
  const { screenReader } = useServices();
  const ref = useRef<View>(null);

  useEffect(() => {
    if (!isEnabled || !screenReader.isEnabled()) return;
    const timer = setTimeout(() => ref.current && screenReader.focus(ref.current), focusDelayMs);
    return () => clearTimeout(timer);
  }, [isEnabled, screenReader]);

  return ref;
}

/** For an action that unmounts the focused view: `restoreFocus` focuses the view of `focusRef`. */
export function useFocusRestoration<View extends HostInstance>() {
  const { screenReader } = useServices();
  const focusRef = useRef<View>(null);

  function restoreFocus() {
    if (!screenReader.isEnabled()) return;
    setTimeout(() => focusRef.current && screenReader.focus(focusRef.current), focusDelayMs);
  }

  return { focusRef, restoreFocus };
}
