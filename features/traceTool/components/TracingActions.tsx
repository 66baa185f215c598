import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useState } from 'react';

import { Button, IconButton, Notice } from '~/components/ui';
import { getLiveVertices, useEditor, type EditorState } from '~/features/editor';
import { useTranslation } from '~/hooks/useTranslation';

import { useIsPictureMissing } from '../hooks/useIsPictureMissing';
import { PictureMenu } from './PictureMenu';
import { TracingDialogs, type TracingDialog } from './TracingDialogs';

/** A labelled button takes a row from the canvas, so it shows only until the outline is begun. */
function isOfferShown(state: EditorState): boolean {
  return !state.extras.tracing && getLiveVertices(state).length === 0;
}

/** The Outline panel's last row: the offer to trace, or why the picture is not drawn. */
export function TracingRow() {
  const { t } = useTranslation();
  const hasOffer = useEditor(isOfferShown);
  const isMissing = useIsPictureMissing();
  const [dialog, setDialog] = useState<TracingDialog>(null);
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
      {isMissing && (
        <Notice
          icon={ImageOff}
          message={t('tracing.missing.title')}
          detail={t('tracing.missing.message')}
        />
      )}
      <TracingDialogs dialog={dialog} onChange={setDialog} />
    </>
  );
}

/** Beside the Outline panel's heading. Opens the picture's menu, or the choice of a picture. */
export function TracingButton() {
  const { t } = useTranslation();
  const tracing = useEditor((state) => state.extras.tracing);
  const hasOffer = useEditor(isOfferShown);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [dialog, setDialog] = useState<TracingDialog>(null);
  return (
    <>
      {!hasOffer && (
        <IconButton
          label={t(tracing ? 'tracing.picture' : 'tracing.title')}
          icon={tracing ? ImageIcon : ImagePlus}
          color="primary"
          onPress={() => (tracing ? setIsMenuOpen(true) : setDialog('source'))}
        />
      )}
      {tracing && isMenuOpen && (
        <PictureMenu
          tracing={tracing}
          onOpenDialog={setDialog}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      <TracingDialogs dialog={dialog} onChange={setDialog} />
    </>
  );
}
