import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { compactFontScale, IconButton, Notice } from '~/components/ui';
import { useAppStateChange } from '~/hooks/useAppStateChange';
import { useDatabase } from '~/hooks/useDatabase';
import { useTranslation } from '~/hooks/useTranslation';

/** Reports failed writes and unreadable records in a strip above `children`. */
export function StorageNotices({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { unreadableRecords, writeStatus, retryFailedWrites } = useDatabase();
  const hasFailedWrites = useStore(writeStatus, (status) => status.failedWriteCount > 0);
  const [isUnreadableDismissed, setIsUnreadableDismissed] = useState(false);

  useAppStateChange(() => void retryFailedWrites());

  const [unreadableMessage, unreadableDetail] = (['corrupt', 'newerVersion'] as const).flatMap(
    (reason) => {
      const count = unreadableRecords.filter((record) => record.reason === reason).length;
      return count === 0 || isUnreadableDismissed ? [] : t(`common.storage.${reason}`, { count });
    },
  );
  const isVisible = hasFailedWrites || unreadableMessage !== undefined;

  return (
    <>
      {isVisible && (
        <View className="gap-2 px-gutter" style={{ paddingTop: insets.top + 8 }}>
          {hasFailedWrites && (
            <Notice
              icon={TriangleAlert}
              tone="destructive"
              message={t('common.storage.writeFailed')}
              maxFontSizeMultiplier={compactFontScale}
              action={
                <IconButton
                  label={t('common.retry')}
                  icon={RefreshCw}
                  variant="destructive"
                  onPress={retryFailedWrites}
                />
              }
            />
          )}
          {unreadableMessage !== undefined && (
            <Notice
              icon={TriangleAlert}
              message={unreadableMessage}
              detail={unreadableDetail}
              maxFontSizeMultiplier={compactFontScale}
              action={
                <IconButton
                  label={t('common.close')}
                  icon={X}
                  onPress={() => setIsUnreadableDismissed(true)}
                />
              }
            />
          )}
        </View>
      )}
      <SafeAreaInsetsContext value={isVisible ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </>
  );
}
