import X from 'lucide-react-native/icons/x';
import { useCallback, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList, Pressable, View, type ViewToken } from 'react-native';

import { CardTitle, IconButton, Text } from '~/components/ui';
import { useChangeAnnouncement } from '~/hooks/useScreenReader';
import { useTranslation } from '~/hooks/useTranslation';
import { cn } from '~/lib/theme/cn';

import { useEditorActions } from '../../../hooks/useEditor';
import { getNudgeActionProps, type Nudge } from './nudges';

/** How long the list needs to render the rows at an estimated offset. */
const scrollRetryDelayMs = 100;
const viewabilityConfig = { itemVisiblePercentThreshold: 50 };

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
  return (
    <View
      className={cn(
        'flex-row items-center rounded-tile border pl-2',
        isSelected ? 'border-primary bg-background' : 'border-transparent',
      )}
    >
      <Pressable
        role="button"
        aria-label={label}
        aria-selected={isSelected}
        accessibilityHint={hint}
        {...getNudgeActionProps(nudges, onSelect)}
        onPress={onSelect}
        className="min-h-11 flex-1 flex-row py-1.5 active:opacity-60"
      >
        {children}
      </Pressable>
      {action}
    </View>
  );
}

interface NudgeListProps {
  title: string;
  summary: string;
  /** Keyed elements. Only those near the visible part are mounted. */
  rows: ReactElement[];
  /** The row that is kept in view, or -1. */
  selectedIndex: number;
  /** The edits of the selection. */
  nudges: Nudge[];
}

/** A sheet of rows above a bar of nudges. Its height is fixed, so no edit moves the bar. */
export function NudgeList({ title, summary, rows, selectedIndex, nudges }: NudgeListProps) {
  const { t } = useTranslation();
  const { closeSheet } = useEditorActions();
  const listRef = useRef<FlatList<ReactElement>>(null);
  const retryTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const visibleIndicesRef = useRef<(number | null)[]>([]);
  useChangeAnnouncement([summary]);

  // FlatList requires this callback to keep its identity.
  const recordVisibleRows = useCallback(({ viewableItems }: { viewableItems: ViewToken[] }) => {
    visibleIndicesRef.current = viewableItems.map(({ index }) => index);
  }, []);

  useEffect(() => {
    // A visible row does not scroll, so a tap does not move the tapped row.
    if (selectedIndex >= 0 && !visibleIndicesRef.current.includes(selectedIndex)) {
      listRef.current?.scrollToIndex({ index: selectedIndex });
    }
    return () => clearTimeout(retryTimerRef.current);
  }, [selectedIndex]);

  return (
    <View className="h-[300px] shrink">
      <View className="flex-row items-center pb-1 pl-card pr-2">
        <View className="flex-1">
          <CardTitle title={title} hasInitialFocus />
          <Text variant="subheading">{summary}</Text>
        </View>
        <IconButton
          label={t('common.close')}
          icon={X}
          color="mutedForeground"
          onPress={closeSheet}
        />
      </View>
      <FlatList
        ref={listRef}
        data={rows}
        renderItem={({ item }) => item}
        initialNumToRender={6}
        maxToRenderPerBatch={3}
        windowSize={3}
        viewabilityConfig={viewabilityConfig}
        onViewableItemsChanged={recordVisibleRows}
        onScrollToIndexFailed={({ index, averageItemLength }) => {
          listRef.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
          retryTimerRef.current = setTimeout(
            () => listRef.current?.scrollToIndex({ index }),
            scrollRetryDelayMs,
          );
        }}
        contentContainerClassName="px-2.5 pb-3"
      />
      {nudges.length > 0 && (
        <View className="flex-row justify-between border-t border-border px-card py-1.5">
          {nudges.map(({ label, icon, apply }) => (
            <IconButton key={label} label={label} icon={icon} variant="secondary" onPress={apply} />
          ))}
        </View>
      )}
    </View>
  );
}
