import { useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, Screen } from '~/components/ui';
import { useLayoutSize } from '~/hooks/useLayoutSize';
import { useTranslation } from '~/hooks/useTranslation';
import { clamp } from '~/lib/math';
import { cn } from '~/lib/theme/cn';

import { TutorialCard, tutorialTopics } from './TutorialCard';

const lastIndex = tutorialTopics.length - 1;

function PageIndicator({ cardIndex }: { cardIndex: number }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('tutorial.position', {
        cardNumber: cardIndex + 1,
        cardCount: tutorialTopics.length,
      })}
      className="flex-row gap-1.5"
    >
      {tutorialTopics.map((topic, index) => (
        <View
          key={topic}
          className={cn(
            'h-2 rounded-full',
            index === cardIndex ? 'w-6 bg-primary' : 'w-2 bg-control-border',
          )}
        />
      ))}
    </View>
  );
}

/** Four swipe cards. Both Skip and Done call `onFinish`. */
export function Tutorial({ onFinish }: { onFinish: () => void }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const { width, height } = useWindowDimensions();
  const { size: pagerSize, onLayout } = useLayoutSize();
  const cardSize = pagerSize ?? { width, height };
  const pagerRef = useRef<ScrollView>(null);
  // Derived from the scroll offset only, so a swipe and the Next button set the same index.
  const [cardIndex, setCardIndex] = useState(0);
  const isLastCard = cardIndex === lastIndex;

  function showNextCard() {
    pagerRef.current?.scrollTo({ x: (cardIndex + 1) * cardSize.width, animated: !isMotionReduced });
  }

  return (
    <Screen>
      <View className="min-h-14 flex-row items-center justify-between pl-6 pr-1">
        <PageIndicator cardIndex={cardIndex} />
        {!isLastCard && <Button label={t('tutorial.skip')} variant="ghost" onPress={onFinish} />}
      </View>
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onLayout={onLayout}
        onScroll={({ nativeEvent: { contentOffset } }) =>
          setCardIndex(clamp(Math.round(contentOffset.x / cardSize.width), 0, lastIndex))
        }
        className="flex-1"
      >
        {tutorialTopics.map((topic, index) => (
          <TutorialCard key={topic} topic={topic} isVisible={index === cardIndex} size={cardSize} />
        ))}
      </ScrollView>
      <View className="px-gutter pt-3" style={{ paddingBottom: insets.bottom + 16 }}>
        <Button
          label={t(isLastCard ? 'common.done' : 'tutorial.next')}
          onPress={isLastCard ? onFinish : showNextCard}
        />
      </View>
    </Screen>
  );
}
