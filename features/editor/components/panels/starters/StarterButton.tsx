import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import { useState } from 'react';

import { Button } from '~/components/ui';
import { useTranslation } from '~/hooks/useTranslation';

import { useEditor } from '../../../hooks/useEditor';
import { StarterDialog } from './StarterDialog';

/** True while a starter layout would replace nothing that the user made. */
export function useCanUseStarter(): boolean {
  return useEditor(
    ({ document }) => document.items.length === 0 && document.draftVertices.length === 0,
  );
}

interface StarterButtonProps {
  size?: 'regular' | 'small';
  className?: string;
}

export function StarterButton({ size, className }: StarterButtonProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label={t('panels.starters.open')}
        icon={LayoutTemplate}
        variant="secondary"
        size={size}
        onPress={() => setIsOpen(true)}
        className={className}
      />
      {isOpen && <StarterDialog onClose={() => setIsOpen(false)} />}
    </>
  );
}
