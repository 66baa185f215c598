import CircleCheck from 'lucide-react-native/icons/circle-check';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { Button, Notice, ScreenFooter, Text, useDoubleTapGuard } from '~/components/ui';
import {
  getGroupGear,
  getHouseholds,
  maxGroupGearRowCount,
  type GroupGearRow,
  type PlanWithItems,
} from '~/features/plan';
import { useChangeAnnouncement, useFocusRestoration } from '~/hooks/useScreenReader';
import { useToast } from '~/hooks/useToast';
import { useTranslation } from '~/hooks/useTranslation';

import { useEditGroup } from '../hooks/useEditGroup';
import { useShareTripText } from '../hooks/useShareTripText';
import { putGearRow } from '../util/groupEdits';
import { getUnlistedGear, seedGroupGear } from '../util/groupGear';
import { ClaimDialog, GearRowDialog } from './gearDialogs';
import { AddShareButton, GearRow, SectionHeader } from './gearListParts';

type OpenDialog = { type: 'claim'; row: GroupGearRow } | { type: 'edit'; row?: GroupGearRow };

/** The unclaimed rows, then one card for each household that brings something. */
export function GroupGearList(source: PlanWithItems) {
  const { t } = useTranslation();
  const showToast = useToast();
  const plan = seedGroupGear(source, t);
  const editGroup = useEditGroup(plan.id);
  const { shareTrip, isSharing } = useShareTripText(source);
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const [focusRowId, setFocusRowId] = useState<string | null>(null);
  const { focusRef, restoreFocus } = useFocusRestoration<View>();
  const unlistedRows = getUnlistedGear(source, t);
  const sections = [undefined, ...getHouseholds(plan)]
    .map((household) => ({
      key: household?.id ?? 'unclaimed',
      household,
      isMine: household !== undefined && household.id === plan.myHouseholdId,
      data: getGroupGear(plan, household),
    }))
    .filter(({ data }) => data.length > 0);
  const unclaimedCount = getGroupGear(plan, undefined).length;
  useChangeAnnouncement(
    [t('group.unclaimedCount', { rowCount: unclaimedCount })],
    unclaimedCount > 0,
  );
  useDoubleTapGuard(sections.map(({ data }) => data.length).join());

  function openNewRow() {
    if ((plan.groupGear?.length ?? 0) < maxGroupGearRowCount) setDialog({ type: 'edit' });
    else void showToast({ message: t('group.gear.limit', { max: maxGroupGearRowCount }) });
  }

  /** A claim remounts the row in another section, so the dialog's opener no longer exists. */
  function closeClaimDialog(row: GroupGearRow) {
    setDialog(null);
    setFocusRowId(row.id);
    restoreFocus();
  }

  return (
    <>
      <SectionList
        sections={sections}
        keyExtractor={(row) => row.id}
        stickySectionHeadersEnabled={false}
        initialNumToRender={20}
        maxToRenderPerBatch={4}
        windowSize={3}
        contentContainerStyle={styles.content}
        renderSectionHeader={({ section }) => (
          <SectionHeader household={section.household} isMine={section.isMine} />
        )}
        renderItem={({ item: row, section }) => (
          <GearRow
            row={row}
            isClaimed={section.household !== undefined}
            claimButtonRef={row.id === focusRowId ? focusRef : undefined}
            onClaim={() => setDialog({ type: 'claim', row })}
            onEdit={() => setDialog({ type: 'edit', row })}
          />
        )}
        renderSectionFooter={({ section }) => (
          <View className="mb-3 min-h-5 rounded-b-card border-x border-b border-border bg-card px-card pb-2">
            {section.isMine && <AddShareButton plan={plan} />}
          </View>
        )}
        ListHeaderComponent={
          sections[0]?.household && (
            <Notice
              icon={CircleCheck}
              tone="primary"
              message={t('group.gear.allClaimed')}
              className="mb-3"
            />
          )
        }
        ListEmptyComponent={
          <Text color="mutedForeground" className="px-6 py-10 text-center">
            {t('group.gear.empty')}
          </Text>
        }
        ListFooterComponent={
          unlistedRows.length > 0 ? (
            <Button
              label={t('group.gear.addFromCanvas', { rowCount: unlistedRows.length })}
              variant="ghost"
              onPress={() => void editGroup((current) => unlistedRows.reduce(putGearRow, current))}
            />
          ) : null
        }
      />
      <ScreenFooter>
        <View className="flex-row flex-wrap gap-2">
          <Button
            label={t('group.add')}
            aria-label={t('group.gear.add')}
            icon={Plus}
            variant="secondary"
            onPress={openNewRow}
            className="grow"
          />
          <Button
            label={t('transfer.shareAsText')}
            icon={MessageSquareText}
            isBusy={isSharing}
            onPress={shareTrip}
            className="grow"
          />
        </View>
      </ScreenFooter>
      {dialog?.type === 'claim' && (
        <ClaimDialog plan={plan} row={dialog.row} onClose={() => closeClaimDialog(dialog.row)} />
      )}
      {dialog?.type === 'edit' && (
        <GearRowDialog plan={plan} row={dialog.row} onClose={() => setDialog(null)} />
      )}
    </>
  );
}

// NativeWind does not map `contentContainerClassName` for a `SectionList`.
const styles = StyleSheet.create({
  content: { paddingHorizontal: 14, paddingTop: 4, paddingBottom: 12 },
});
