import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';

import { Button, Dialog, Notice, Text } from '~/components/ui';
import { useExclusiveAction } from '~/hooks/useExclusiveAction';
import { useServices } from '~/hooks/useServices';
import { useTranslation } from '~/hooks/useTranslation';
import type { PictureSource } from '~/services';

import { useTracing } from '../hooks/useTracing';
import { useTracingStorage, type ImportError } from '../hooks/useTracingStorage';

const sourceButtons = [
  { source: 'library', icon: Images, variant: 'primary' },
  { source: 'camera', icon: Camera, variant: 'secondary' },
] as const;

function ImportNotice({ error, source }: { error: ImportError; source: PictureSource }) {
  const { t } = useTranslation();
  const { system } = useServices();
  const isDenied = error === 'permissionDenied';
  const name = isDenied ? (`${source}Denied` as const) : error;
  return (
    <>
      <Notice
        icon={TriangleAlert}
        message={t(`tracing.source.errors.${name}.title`)}
        detail={t(`tracing.source.errors.${name}.message`)}
      />
      {isDenied && (
        <Button
          label={t('common.openSettings')}
          variant="outline"
          onPress={() => void system.openSettings()}
        />
      )}
    </>
  );
}

/** Gets a picture from the photo library or the camera, and stays open after a failure. */
export function SourceDialog() {
  const { t } = useTranslation();
  const { setDialog } = useTracing();
  const { importPicture } = useTracingStorage();
  const [chosenSource, setChosenSource] = useState<PictureSource>('library');
  const [error, setError] = useState<ImportError | null>(null);

  const { run, isPending } = useExclusiveAction(async (source: PictureSource) => {
    setChosenSource(source);
    setError(null);
    const result = await importPicture(source);
    if (!result.ok) setError(result.reason);
    else if (result.tracing)
      setDialog({ tracing: result.tracing, isNew: true, firstStep: 'scale' });
  });

  return (
    <Dialog title={t('tracing.title')} onClose={() => !isPending && setDialog(null)}>
      {error ? (
        <ImportNotice error={error} source={chosenSource} />
      ) : (
        <Text variant="secondary" color="mutedForeground">
          {t('tracing.source.hint')}
        </Text>
      )}
      {sourceButtons.map(({ source, ...buttonProps }) => (
        <Button
          key={source}
          {...buttonProps}
          label={t(`tracing.source.${source}`)}
          isBusy={isPending && source === chosenSource}
          onPress={() => run(source)}
        />
      ))}
    </Dialog>
  );
}
