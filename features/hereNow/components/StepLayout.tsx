import type { ReactNode } from 'react';
import { ScrollView, View, type Text as NativeText } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { prominentFontScale, ScreenFooter, Text, useDoubleTapGuard } from '~/components/ui';
import { useInitialFocus } from '~/hooks/useScreenReader';

interface StepLayoutProps {
  title: string;
  hint: string;
  footer?: ReactNode;
  children: ReactNode;
}

/** One question. Its children share the height below it, and scroll when they need more. */
export function StepLayout({ title, hint, footer, children }: StepLayoutProps) {
  const insets = useSafeAreaInsets();
  const headingRef = useInitialFocus<NativeText>();
  useDoubleTapGuard();
  return (
    <>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={{ flexGrow: 1, paddingBottom: footer ? 0 : insets.bottom }}
      >
        <View className="grow gap-2 px-gutter pb-gutter">
          <View className="gap-0.5 px-1 pb-1 pt-1">
            <Text
              ref={headingRef}
              accessible
              role="heading"
              variant="heading"
              maxFontSizeMultiplier={prominentFontScale}
              className="text-[22px] leading-[28px]"
            >
              {title}
            </Text>
            <Text color="mutedForeground">{hint}</Text>
          </View>
          {children}
        </View>
      </ScrollView>
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </>
  );
}
