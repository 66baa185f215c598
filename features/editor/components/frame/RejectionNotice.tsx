import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';

import { Notice, prominentFontScale } from '~/components/ui';
import { useServices } from '~/hooks/useServices';
import { useTranslation } from '~/hooks/useTranslation';

import { useEditor, useEditorActions } from '../../hooks/useEditor';
import { describeRejection } from '../../util/describeRejection';
import { floatingShadow } from './floatingShadow';

const rejectionDurationMs = 4000;

/**
 * Says why the latest edit was rejected, until the next edit, a tap on it or a timeout. It covers the
 * top controls rather than the drawing that it describes.
 */
export function RejectionNotice() {
  const { t } = useTranslation();
  const { screenReader } = useServices();
  const { dismissRejection } = useEditorActions();
  // In an array, so that a second rejection for the same reason is announced and timed again.
  const [rejection] = useEditor((state) => [state.rejection]);

  useEffect(() => {
    if (!rejection) return;
    const { message, detail } = describeRejection(rejection, t);
    screenReader.announce([message, detail].filter(Boolean).join(', '));
    const timer = setTimeout(dismissRejection, rejectionDurationMs);
    return () => clearTimeout(timer);
  }, [rejection, screenReader, dismissRejection, t]);

  if (!rejection) return null;
  return (
    <Animated.View entering={FadeInUp.duration(150)} style={styles.position}>
      <Pressable
        accessible={false}
        onPress={dismissRejection}
        className="rounded-field"
        style={floatingShadow}
      >
        <Notice
          icon={CircleAlert}
          tone="destructive"
          maxFontSizeMultiplier={prominentFontScale}
          isSilent
          className="min-h-[54px]"
          {...describeRejection(rejection, t)}
        />
      </Pressable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  position: { position: 'absolute', top: 6, left: 6, right: 6 },
});
