import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';

import { Notice, prominentFontScale } from '~/components/ui';
import { useServices } from '~/hooks/useServices';
import { useTranslation } from '~/hooks/useTranslation';

import { useEditor, useEditorStore } from '../../hooks/useEditor';
import { describeRejection } from '../../util/describeRejection';
import { topControlsHeightPx } from '../../util/viewportEdits';
import { floatingShadow } from './floatingShadow';

const rejectionDurationMs = 4000;

/** Says why the latest edit was refused, until the next edit or a timeout. */
export function RejectionNotice() {
  const { t } = useTranslation();
  const { screenReader } = useServices();
  const store = useEditorStore();
  // In an array, so that a second refusal for the same reason is announced and timed again.
  const [rejection] = useEditor((state) => [state.rejection]);

  useEffect(() => {
    if (!rejection) return;
    const { message, detail } = describeRejection(rejection, t);
    screenReader.announce([message, detail].filter(Boolean).join(', '));
    const timer = setTimeout(
      () => store.dispatch({ type: 'dismissRejection' }),
      rejectionDurationMs,
    );
    return () => clearTimeout(timer);
  }, [rejection, screenReader, store, t]);

  if (!rejection) return null;
  return (
    <Animated.View entering={FadeInUp.duration(150)} style={styles.position}>
      <View className="rounded-field" style={floatingShadow}>
        <Notice
          icon={CircleAlert}
          tone="destructive"
          maxFontSizeMultiplier={prominentFontScale}
          isSilent
          {...describeRejection(rejection, t)}
        />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  position: {
    position: 'absolute',
    top: topControlsHeightPx,
    left: 10,
    right: 10,
    pointerEvents: 'none',
  },
});
