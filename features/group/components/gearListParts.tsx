import ListPlus from 'lucide-react-native/icons/list-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import type { Ref } from 'react';
import { Pressable, View } from 'react-native';

import {
  AdaptiveRow,
  Badge,
  Button,
  CardTitle,
  IconButton,
  recordOpener,
  Text,
} from '~/components/ui';
import { useChecklist, useEditChecklist } from '~/features/checklist';
import {
  getHouseholdName,
  getSpokenHouseholdName,
  type GroupGearRow,
  type Household,
  type Plan,
} from '~/features/plan';
import { NumberBadge } from '~/features/scene';
import { useExclusiveAction } from '~/hooks/useExclusiveAction';
import { useServices } from '~/hooks/useServices';
import { useToast } from '~/hooks/useToast';
import { useTranslation } from '~/hooks/useTranslation';

import { formatRow, getMyShare } from '../util/groupGear';
import { addShare, getMissingShare } from '../util/shareChecklist';

interface SectionHeaderProps {
  /** Undefined for the unclaimed rows. */
  household: Household | undefined;
  isMine: boolean;
}

export function SectionHeader({ household, isMine }: SectionHeaderProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2.5 rounded-t-card border-x border-t border-border bg-card px-card pb-1 pt-4">
      {household ? (
        <>
          <NumberBadge number={household.number} householdColor={household.color} sizePx={28} />
          <AdaptiveRow trailing={isMine && <Badge label={t('group.household.mine')} />}>
            <Text
              role="heading"
              aria-label={getSpokenHouseholdName(household, t)}
              variant="subheading"
            >
              {getHouseholdName(household, t)}
            </Text>
          </AdaptiveRow>
        </>
      ) : (
        <CardTitle title={t('group.gear.unclaimed')} />
      )}
    </View>
  );
}

interface GearRowProps {
  row: GroupGearRow;
  isClaimed: boolean;
  claimButtonRef?: Ref<View>;
  onClaim: () => void;
  onEdit: () => void;
}

/** A press opens a dialog and changes nothing, so the row cannot move under a second tap. */
export function GearRow({ row, isClaimed, claimButtonRef, onClaim, onEdit }: GearRowProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center border-x border-border bg-card pr-1.5">
      <Pressable
        ref={claimButtonRef}
        role="button"
        aria-label={formatRow(row)}
        accessibilityHint={t('group.gear.whoBrings')}
        onPress={(event) => {
          recordOpener(event);
          onClaim();
        }}
        className="min-h-12 flex-1 flex-row items-center py-1.5 pl-card pr-1 active:opacity-60"
      >
        <AdaptiveRow
          trailing={!isClaimed && <Badge label={t('group.gear.claim')} className="px-3.5 py-1.5" />}
        >
          <Text className="font-medium">{formatRow(row)}</Text>
        </AdaptiveRow>
      </Pressable>
      <IconButton
        label={t('group.gear.editRow', { name: row.name })}
        icon={Pencil}
        color="mutedForeground"
        onPress={onEdit}
      />
    </View>
  );
}

/** Shown while the checklist lacks some of what the user's household brings. */
export function AddShareButton({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  const { generateId } = useServices();
  const showToast = useToast();
  const checklist = useChecklist(plan.id);
  const editChecklist = useEditChecklist(plan.id);
  const share = getMyShare(plan);
  const { run: addToChecklist } = useExclusiveAction(async () => {
    const isStored = await editChecklist((current) => addShare(current, share, generateId));
    if (isStored) void showToast({ message: t('group.gear.addedToChecklist') });
  });

  if (getMissingShare(checklist, share).length === 0) return null;
  return (
    <Button
      label={t('group.gear.addToChecklist')}
      icon={ListPlus}
      variant="secondary"
      size="small"
      onPress={() => addToChecklist()}
      className="mb-1.5"
    />
  );
}
