import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import { useState } from 'react';

import { Button } from '~/components/ui';
import { getStarterGroup, StarterDialog, type Layout } from '~/features/starter';
import { useTranslation } from '~/hooks/useTranslation';

import { useEditor, useEditorActions, useEditorPlan } from '../../hooks/useEditor';

/** True while a starter layout would replace nothing that the user made. */
export function useCanUseStarter(): boolean {
  return useEditor(
    ({ document }) => document.items.length === 0 && document.draftVertices.length === 0,
  );
}

export function StarterButton({ className }: { className?: string }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const plan = useEditorPlan();
  const { replaceLayout, setMode, updateRecord } = useEditorActions();

  function applyLayout({ households, ...layout }: Layout) {
    setIsOpen(false);
    if (!replaceLayout(layout)) return;
    updateRecord({ plan: getStarterGroup(plan, households) });
    setMode('select');
  }

  return (
    <>
      <Button
        label={t('starter.open')}
        icon={LayoutTemplate}
        variant="secondary"
        size="small"
        onPress={() => setIsOpen(true)}
        className={className}
      />
      {isOpen && (
        <StarterDialog plan={plan} onChoose={applyLayout} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
