import FileX from 'lucide-react-native/icons/file-x';
import FolderOpen from 'lucide-react-native/icons/folder-open';

import { Button, EmptyState, IconBadge } from '~/components/ui';
import { useTranslation } from '~/hooks/useTranslation';

import { usePickImportFile } from '../actions/usePickImportFile';
import type { ImportKind } from './importRoute';

interface RefusedFileProps {
  expectedKind: ImportKind;
  title: string;
  message: string;
}

export function RefusedFile({ expectedKind, title, message }: RefusedFileProps) {
  const { t } = useTranslation();
  const pickImportFile = usePickImportFile('replace');
  return (
    <EmptyState
      illustration={<IconBadge icon={FileX} tone="warning" isLarge />}
      title={title}
      message={message}
    >
      <Button
        label={t('transfer.chooseAnother')}
        icon={FolderOpen}
        onPress={() => pickImportFile(expectedKind)}
      />
    </EmptyState>
  );
}
