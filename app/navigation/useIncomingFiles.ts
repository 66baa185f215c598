import { StackActions, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { closeOverlays } from '~/components/ui';
import { useServices } from '~/hooks/useServices';
import { useToast } from '~/hooks/useToast';
import { useTranslation } from '~/hooks/useTranslation';

import { getImportRoute } from '../import/importRoute';
import type { StackParams } from './routes';

/**
 * Opens each file from another app above the current screen, so unsaved input stays underneath.
 * A dialog would cover it, so the file waits until each one has closed.
 * `navigation` is null until it is ready; the file that launched the app waits until then.
 */
export function useIncomingFiles(navigation: NavigationContainerRef<StackParams> | null): void {
  const { incomingFiles, files } = useServices();
  const showToast = useToast();
  const { t } = useTranslation();

  const openFile = useEffectEvent(async (uri: string | null) => {
    if (!uri) return void showToast({ message: t('transfer.openFailed') });
    const route = await getImportRoute(files, uri, 'plan');
    await closeOverlays();
    // Overlays also close when the app unmounts.
    if (navigation?.isReady()) navigation.dispatch(StackActions.push(route, { uri }));
  });

  useEffect(() => {
    if (navigation) return incomingFiles.subscribe((uri) => void openFile(uri));
  }, [incomingFiles, navigation]);
}
