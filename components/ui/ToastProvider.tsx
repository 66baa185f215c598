import { createContext, useEffect, useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRequiredContext } from '~/hooks/useRequiredContext';
import { useServices } from '~/hooks/useServices';
import { ToastContext, type ToastOptions } from '~/hooks/useToast';

import { blockSecondTap } from './DoubleTapGuard';
import { prominentFontScale, Text } from './Text';

const toastDurationMs = 3500;
export const actionToastDurationMs = 6000;
/** A screen reader's user must first hear the message, then navigate to the action. */
const spokenActionToastDurationMs = 30_000;

/** Clears the tab bar, the editor's toolbar and a screen footer. */
const bottomOffsetPx = 82;

interface Toast extends ToastOptions {
  resolve: (isActionPressed: boolean) => void;
}

/** The height of the visible toast in pixels, or 0. */
export const ToastHeightContext = createContext(0);

const SetClearanceContext = createContext<((clearancePx: number) => void) | null>(null);

/** Raises toasts by `clearancePx`, above controls that lie on top of the screen's bottom bar. */
export function useToastClearance(clearancePx: number) {
  const setClearancePx = useRequiredContext(SetClearanceContext, 'SetClearanceContext');
  useEffect(() => {
    if (clearancePx === 0) return;
    setClearancePx(clearancePx);
    return () => setClearancePx(0);
  }, [clearancePx, setClearancePx]);
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const { screenReader } = useServices();
  const insets = useSafeAreaInsets();
  const keyboardHeightPx = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const [toast, setToast] = useState<Toast | null>(null);
  const [heightPx, setHeightPx] = useState(0);
  const [clearancePx, setClearancePx] = useState(0);

  function showToast(options: ToastOptions) {
    if (options.actionLabel) blockSecondTap();
    return new Promise<boolean>((resolve) =>
      setToast((replacedToast) => {
        replacedToast?.resolve(false);
        return { ...options, resolve };
      }),
    );
  }

  useEffect(() => {
    if (!toast) return;
    screenReader.announce([toast.message, toast.actionLabel].filter(Boolean).join(', '));
    const actionDurationMs = screenReader.isEnabled()
      ? spokenActionToastDurationMs
      : actionToastDurationMs;
    const timer = setTimeout(
      () => {
        toast.resolve(false);
        setToast(null);
      },
      toast.actionLabel ? actionDurationMs : toastDurationMs,
    );
    return () => clearTimeout(timer);
  }, [screenReader, toast]);

  return (
    <ToastContext value={showToast}>
      <ToastHeightContext value={toast ? heightPx : 0}>
        <SetClearanceContext value={setClearancePx}>{children}</SetClearanceContext>
      </ToastHeightContext>
      {toast && (
        <Animated.View
          testID="toast"
          onLayout={(event) => setHeightPx(event.nativeEvent.layout.height)}
          entering={FadeInDown.duration(180)}
          style={{
            position: 'absolute',
            left: 0,
            right: 0,
            bottom: Math.max(insets.bottom + clearancePx, keyboardHeightPx) + bottomOffsetPx,
            pointerEvents: toast.actionLabel ? 'auto' : 'none',
          }}
        >
          <View className="mx-gutter min-h-12 flex-row items-center rounded-card bg-foreground">
            <Text
              color="background"
              maxFontSizeMultiplier={prominentFontScale}
              className="flex-1 px-card py-3 font-medium"
            >
              {toast.message}
            </Text>
            {toast.actionLabel ? (
              <Pressable
                role="button"
                aria-label={toast.actionLabel}
                onPress={() => {
                  blockSecondTap();
                  toast.resolve(true);
                  setToast(null);
                }}
                className="min-h-12 justify-center px-card active:opacity-60"
              >
                <Text
                  color="background"
                  maxFontSizeMultiplier={prominentFontScale}
                  className="font-bold underline"
                >
                  {toast.actionLabel}
                </Text>
              </Pressable>
            ) : null}
          </View>
        </Animated.View>
      )}
    </ToastContext>
  );
}
