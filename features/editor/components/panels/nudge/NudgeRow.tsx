import type { ReactNode } from 'react';
import { Pressable, View, type AccessibilityActionEvent } from 'react-native';

import { cn } from '~/lib/theme/cn';

import type { Nudge } from './nudges';

interface NudgeRowProps {
  label: string;
  hint?: string;
  isSelected: boolean;
  nudges: Nudge[];
  onSelect: () => void;
  /** A separate control at the end of the row. */
  action?: ReactNode;
  children: ReactNode;
}

/** A row that selects an item or a vertex. A screen reader offers `nudges` as its actions. */
export function NudgeRow(props: NudgeRowProps) {
  const { label, hint, isSelected, nudges, onSelect, action, children } = props;

  function applyNudge({ nativeEvent }: AccessibilityActionEvent) {
    onSelect();
    nudges.find((nudge) => nudge.label === nativeEvent.actionName)?.apply();
  }

  return (
    <View
      className={cn(
        'flex-row rounded-tile border pl-2',
        isSelected ? 'border-primary bg-background' : 'border-transparent',
      )}
    >
      <Pressable
        role="button"
        aria-label={label}
        aria-selected={isSelected}
        accessibilityHint={hint}
        accessibilityActions={nudges.map((nudge) => ({ name: nudge.label, label: nudge.label }))}
        onAccessibilityAction={applyNudge}
        onPress={onSelect}
        className="min-h-11 flex-1 flex-row gap-3 py-1.5 active:opacity-60"
      >
        {children}
      </Pressable>
      {action}
    </View>
  );
}
