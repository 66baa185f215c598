import ImageIcon from 'lucide-react-native/icons/image';
import ImagePlus from 'lucide-react-native/icons/image-plus';

import { Button, IconButton } from '~/components/ui';
import { getLiveVertices, useEditor, type EditorState } from '~/features/editor';
import { useTranslation } from '~/hooks/useTranslation';

import { useTracing } from '../hooks/useTracing';
import { CalibrationFlow } from './CalibrationFlow';
import { PictureMenu } from './PictureMenu';
import { MissingPictureNotice } from './PictureStage';
import { SourceDialog } from './SourceDialog';

/** A labelled button takes a row from the canvas, so it shows only until the outline is begun. */
function isOfferShown(state: EditorState): boolean {
  return !state.extras.tracing && getLiveVertices(state).length === 0;
}

/** The Outline panel's last row, with the dialogs: the offer to trace, or why no picture is drawn. */
export function TracingRow() {
  const { t } = useTranslation();
  const hasOffer = useEditor(isOfferShown);
  const { tracing, isMissing, dialog, setDialog } = useTracing();
  return (
    <>
      {hasOffer && (
        <Button
          label={t('tracing.title')}
          icon={ImagePlus}
          variant="outline"
          size="small"
          onPress={() => setDialog('source')}
        />
      )}
      {isMissing && <MissingPictureNotice />}
      {dialog === 'menu' && tracing && <PictureMenu tracing={tracing} />}
      {dialog === 'source' && <SourceDialog />}
      {dialog && typeof dialog === 'object' && <CalibrationFlow request={dialog} />}
    </>
  );
}

/** Beside the Outline panel's heading. Opens the picture's menu, or the choice of a picture. */
export function TracingButton() {
  const { t } = useTranslation();
  const { tracing, setDialog } = useTracing();
  if (useEditor(isOfferShown)) return null;
  return (
    <IconButton
      label={t(tracing ? 'tracing.picture' : 'tracing.title')}
      icon={tracing ? ImageIcon : ImagePlus}
      color="primary"
      onPress={() => setDialog(tracing ? 'menu' : 'source')}
    />
  );
}
