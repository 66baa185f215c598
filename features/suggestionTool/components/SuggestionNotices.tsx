import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import PenLine from 'lucide-react-native/icons/pen-line';
import Pointer from 'lucide-react-native/icons/pointer';
import Sunset from 'lucide-react-native/icons/sunset';
import Tent from 'lucide-react-native/icons/tent';

import { Notice, type Tone } from '~/components/ui';
import { LocationPrompt, SheetPrompt, useEditorActions, useItems } from '~/features/editor';
import { fireClearanceM, type PlacedItem } from '~/features/plan';
import type { Blocker, EmptyReason } from '~/features/suggestion';
import { groundPlane, PolarNightNotice } from '~/features/sun';
import { useFormatter } from '~/hooks/useFormatter';
import { useTranslation } from '~/hooks/useTranslation';
import { getItemName } from '~/lib/items/itemName';
import { getItemTraits } from '~/lib/items/itemTraits';
import { cn } from '~/lib/theme/cn';

interface NoticeProps<Reason> {
  reason: Reason;
  item: PlacedItem | undefined;
}

const emptyAppearances: Record<EmptyReason, { icon: LucideIcon; tone: Tone }> = {
  nothingFits: { icon: Ban, tone: 'warning' },
  nothingShadier: { icon: CircleCheck, tone: 'primary' },
  nothingSunnier: { icon: CircleCheck, tone: 'primary' },
  noSunlight: { icon: Sunset, tone: 'mutedForeground' },
  noTarget: { icon: Pointer, tone: 'primary' },
  noShadow: { icon: Info, tone: 'mutedForeground' },
  noRoom: { icon: Ban, tone: 'warning' },
  outOfReach: { icon: Sunset, tone: 'warning' },
  alreadyShaded: { icon: CircleCheck, tone: 'primary' },
  alreadyAimed: { icon: CircleCheck, tone: 'primary' },
};

export function EmptyNotice(props: NoticeProps<EmptyReason> & { className?: string }) {
  const { reason, item, className } = props;
  const { t, formatLength } = useFormatter();
  const hasFire = useItems().some((other) => getItemTraits(other).isFire);
  const name = item ? getItemName(item, t) : '';
  const minHeight = formatLength(groundPlane.minCasterHeightM);
  const message = t(`suggestion.notices.${reason}.message`, { minHeight });
  const hasNoValidPlacement = reason === 'nothingFits' || reason === 'noRoom';
  // Ground near a fire looks free, so the notice names the rule that excludes it.
  const detail =
    hasNoValidPlacement && hasFire && item && getItemTraits(item).isShelter
      ? t('suggestion.fireClearance', { message, clearance: formatLength(fireClearanceM) })
      : message;
  return (
    <Notice
      {...emptyAppearances[reason]}
      message={t(`suggestion.notices.${reason}.title`, { name })}
      detail={detail}
      className={cn('py-1', className)}
    />
  );
}

export function BlockerPrompt({ reason, item }: NoticeProps<Blocker>) {
  const { t } = useTranslation();
  const { setMode, updateItem } = useEditorActions();
  if (reason === 'noCoordinates') return <LocationPrompt />;
  if (reason === 'polarNight') return <PolarNightNotice />;

  const actionsByReason = {
    noOutline: {
      icon: PenLine,
      actionLabel: t('suggestion.actions.outline'),
      onPress: () => setMode('outline'),
    },
    noItem: {
      icon: Tent,
      actionLabel: t('suggestion.actions.place'),
      onPress: () => setMode('place'),
    },
    locked: {
      icon: Lock,
      actionLabel: t('suggestion.actions.unlock'),
      onPress: () => item && updateItem(item.id, { locked: undefined }),
    },
  };
  return (
    <SheetPrompt
      {...actionsByReason[reason]}
      title={t(`suggestion.notices.${reason}.title`, { name: item ? getItemName(item, t) : '' })}
      message={t(`suggestion.notices.${reason}.message`)}
    />
  );
}
