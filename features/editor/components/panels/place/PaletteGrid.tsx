import Circle from 'lucide-react-native/icons/circle';
import Square from 'lucide-react-native/icons/square';
import { useState } from 'react';

import { ActionMenu } from '~/components/ui';
import { useTranslation } from '~/hooks/useTranslation';
import { itemKinds, itemShapes, type ItemTemplate } from '~/lib/items/itemKinds';
import { getKindTemplate } from '~/lib/items/itemTemplates';

import { useEditorActions } from '../../../hooks/useEditor';
import { TemplateGrid } from './TemplateGrid';

const paletteTemplates = itemKinds.map(getKindTemplate);
const shapeIcons = { rect: Square, circle: Circle };

/** One tap places a kind at its default size. A custom item asks for its shape first. */
export function PaletteGrid() {
  const { t } = useTranslation();
  const { addItem } = useEditorActions();
  const [isShapeMenuOpen, setIsShapeMenuOpen] = useState(false);

  function chooseTemplate(template: ItemTemplate) {
    if (template.kind === 'custom') setIsShapeMenuOpen(true);
    else addItem(template);
  }

  return (
    <>
      <TemplateGrid templates={paletteTemplates} onPress={chooseTemplate} />
      {isShapeMenuOpen && (
        <ActionMenu
          title={t('panels.place.customTitle')}
          actions={itemShapes.map((shape) => ({
            label: t(`items.shapes.${shape}`),
            icon: shapeIcons[shape],
            onPress: () => addItem({ ...getKindTemplate('custom'), shape }),
          }))}
          onClose={() => setIsShapeMenuOpen(false)}
        />
      )}
    </>
  );
}
