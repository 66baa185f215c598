import { StackActions, useNavigation } from '@react-navigation/native';

import { useExclusiveAction } from '~/hooks/useExclusiveAction';
import { useServices } from '~/hooks/useServices';
import { useToast } from '~/hooks/useToast';
import { useTranslation } from '~/hooks/useTranslation';

import { getImportRoute, type ImportKind } from '../import/importRoute';

/** The returned function opens the document picker, then the import screen for the chosen file. */
export function usePickImportFile(
  stackAction: 'push' | 'replace' = 'push',
): (expectedKind: ImportKind) => void {
  const navigation = useNavigation();
  const { documentPicker, files } = useServices();
  const showToast = useToast();
  const { t } = useTranslation();

  const { run } = useExclusiveAction(async (expectedKind: ImportKind) => {
    const uri = await documentPicker
      .pickFile()
      .catch(() => void showToast({ message: t('transfer.openFailed') }));
    if (!uri) return;
    const route = await getImportRoute(files, uri, expectedKind);
    navigation.dispatch(StackActions[stackAction](route, { uri }));
  });
  return run;
}
