import { createContext, useRef, type ReactNode, type RefCallback } from 'react';
import { ScrollView, View } from 'react-native';

import { clamp } from '~/lib/math';

/** The `ref` of each error message inside an `ErrorRevealingScrollView`. */
export const ErrorRefContext = createContext<RefCallback<View> | null>(null);

interface ErrorRevealingScrollViewProps {
  contentClassName: string;
  children: ReactNode;
}

/** Scrolls to its first field error when the error appears or the keyboard shortens the viewport. */
export function ErrorRevealingScrollView({
  contentClassName,
  children,
}: ErrorRevealingScrollViewProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const errorViews = useRef(new Set<View | null>());
  const viewportHeightPx = useRef(0);

  function registerError(view: View | null) {
    errorViews.current.add(view);
    return () => void errorViews.current.delete(view);
  }

  function revealFirstError() {
    const [errorView] = errorViews.current;
    if (!errorView || !contentRef.current) return;
    errorView.measureLayout(contentRef.current, (_leftPx, topPx, _widthPx, heightPx) => {
      // At the bottom edge, the error leaves the most room for its field above it.
      const y = clamp(topPx + heightPx - viewportHeightPx.current, 0, topPx);
      scrollViewRef.current?.scrollTo({ y, animated: false });
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      onLayout={(event) => {
        viewportHeightPx.current = event.nativeEvent.layout.height;
        revealFirstError();
      }}
      onContentSizeChange={revealFirstError}
    >
      <View ref={contentRef} className={contentClassName}>
        <ErrorRefContext value={registerError}>{children}</ErrorRefContext>
      </View>
    </ScrollView>
  );
}
