import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { View, type Text as NativeText } from 'react-native';

import {
  AdaptiveRow,
  Badge,
  Button,
  Notice,
  ProgressBar,
  ScreenFooter,
  Text,
} from '~/components/ui';
import { useInitialFocus } from '~/hooks/useScreenReader';
import { useTranslation } from '~/hooks/useTranslation';

import type { GearImportRow } from '../util/gearImport';
import { CategoryList } from './CategoryList';
import { QuantityText } from './QuantityText';

function PreviewRow({ name, quantity, notes, isOwned, isAdjusted }: GearImportRow) {
  const { t } = useTranslation();
  const trailing = isOwned ? (
    <Badge label={t('gearImport.owned')} tone="mutedForeground" />
  ) : (
    <>
      {isAdjusted && <Badge label={t('gearImport.adjusted')} tone="warning" />}
      <QuantityText quantity={quantity} />
    </>
  );
  return (
    <View accessible className="min-h-11 flex-row items-center px-card py-1.5">
      <AdaptiveRow trailing={trailing}>
        <Text
          variant="subheading"
          color={isOwned ? 'mutedForeground' : 'foreground'}
          className="font-medium"
        >
          {name}
        </Text>
        {notes !== '' && (
          <Text variant="secondary" color="mutedForeground" numberOfLines={1}>
            {notes}
          </Text>
        )}
      </AdaptiveRow>
    </View>
  );
}

/** Memoized, so that a progress update does not sort the rows again. */
const PreviewList = memo(function PreviewList({ rows }: { rows: readonly GearImportRow[] }) {
  const { t } = useTranslation();
  const newRows = rows.filter(({ isOwned }) => !isOwned);
  const ownedCount = rows.length - newRows.length;
  const adjustedCount = newRows.filter(({ isAdjusted }) => isAdjusted).length;
  const headingRef = useInitialFocus<NativeText>();
  return (
    <CategoryList
      items={rows}
      renderRow={(row) => <PreviewRow {...row} />}
      header={
        <View className="gap-2 pb-3 pt-1">
          <Text ref={headingRef} accessible role="heading" variant="heading" className="px-1">
            {t('gearImport.found', { count: rows.length })}
          </Text>
          {ownedCount > 0 && (
            <Notice
              icon={CircleCheck}
              tone="primary"
              message={
                newRows.length > 0
                  ? t('gearImport.someOwned', { count: ownedCount })
                  : t('gearImport.allOwned')
              }
            />
          )}
          {adjustedCount > 0 && (
            <Notice
              icon={TriangleAlert}
              message={t('gearImport.someAdjusted', { count: adjustedCount })}
              detail={t('gearImport.adjustedDetail')}
            />
          )}
        </View>
      }
    />
  );
});

interface GearImportPreviewProps {
  rows: readonly GearImportRow[];
  /** The stored fraction while the import runs. */
  progress: number | null;
  onImport: (newRows: GearImportRow[]) => void;
}

export function GearImportPreview({ rows, progress, onImport }: GearImportPreviewProps) {
  const { t } = useTranslation();
  const newRows = rows.filter(({ isOwned }) => !isOwned);
  const count = newRows.length;
  return (
    <>
      <PreviewList rows={rows} />
      <ScreenFooter>
        {progress !== null && <ProgressBar label={t('gearImport.adding')} fraction={progress} />}
        <Button
          label={count > 0 ? t('gear.starter.add', { count }) : t('common.done')}
          isBusy={progress !== null}
          onPress={() => onImport(newRows)}
        />
      </ScreenFooter>
    </>
  );
}
