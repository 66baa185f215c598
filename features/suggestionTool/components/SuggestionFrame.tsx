import { use, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { CardTitle, Chip, ProgressBar, Text, ToastHeightContext } from '~/components/ui';
import { SheetScrollView } from '~/features/editor';
import { cn } from '~/lib/theme/cn';
import { truncateText } from '~/lib/text';

const maxChipLength = 24;
/** Between a toast and the editor's toolbar. */
const toastGapPx = 20;

interface SuggestionFrameProps {
  title: string;
  /** Beside the title. */
  chooser?: ReactNode;
  /** The main action, which stays in view below the scrolling children and above a toast. */
  footer?: ReactNode;
  children: ReactNode;
}

export function SuggestionFrame({ title, chooser, footer, children }: SuggestionFrameProps) {
  const toastHeightPx = use(ToastHeightContext);
  const marginBottom = toastHeightPx > 0 ? toastHeightPx + toastGapPx : 0;
  return (
    <>
      <View className="min-h-8 flex-row items-center gap-3 pb-1 pl-card">
        <CardTitle title={title} hasInitialFocus className="shrink" />
        {chooser}
      </View>
      <SheetScrollView>{children}</SheetScrollView>
      {footer ? (
        <View className="-mt-1.5 bg-card px-card pb-3 pt-1.5" style={{ marginBottom }}>
          {footer}
        </View>
      ) : null}
    </>
  );
}

interface ChooserProps<Id extends string> {
  label: string;
  choices: { id: Id; name: string }[];
  selectedId: Id | undefined;
  onSelect: (id: Id) => void;
}

export function Chooser<Id extends string>({
  label,
  choices,
  selectedId,
  onSelect,
}: ChooserProps<Id>) {
  return (
    <FlatList
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      data={choices}
      extraData={selectedId}
      renderItem={({ item: { id, name } }) => (
        <Chip
          label={truncateText(name, maxChipLength)}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      )}
      className="flex-1"
      contentContainerClassName="gap-1.5 pr-card"
    />
  );
}

/** Give it the height of the result in `className`, so that the canvas does not refit. */
export function SearchProgress(props: { label: string; progress: number; className?: string }) {
  const { label, progress, className } = props;
  return (
    <View className={cn('justify-center gap-2 rounded-tile bg-background px-10', className)}>
      <Text variant="secondary" color="mutedForeground" className="text-center">
        {label}
      </Text>
      <ProgressBar label={label} fraction={progress} />
    </View>
  );
}
