import ImageOff from 'lucide-react-native/icons/image-off';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { Button, Card, CardTitle, compactFontScale, Icon, Notice, Text } from '~/components/ui';
import { useServices } from '~/hooks/useServices';
import { useTheme } from '~/hooks/useTheme';
import { useTranslation } from '~/hooks/useTranslation';

import type { PhotoImport } from '../hooks/usePhotoImport';
import { maxPhotoCount } from '../model/diaryEntry';
import type { DiaryFormValues } from '../util/diaryForm';
import { PhotoGrid } from './PhotoGrid';

function AddPhotosTile({ isBusy, onPress }: { isBusy: boolean; onPress: () => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={t('diary.photos.add')}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      className="flex-1 items-center justify-center gap-1 rounded-field bg-accent p-1 active:opacity-70"
    >
      {isBusy ? (
        <ActivityIndicator color={colors.primary} />
      ) : (
        <Icon icon={ImagePlus} color="primary" size={24} />
      )}
      <Text
        variant="secondary"
        color="primary"
        maxFontSizeMultiplier={compactFontScale}
        className="text-center font-semibold"
      >
        {t('diary.photos.add')}
      </Text>
    </Pressable>
  );
}

interface PhotosCardProps {
  form: UseFormReturn<DiaryFormValues>;
  photoImport: PhotoImport;
}

export function PhotosCard({ form, photoImport }: PhotosCardProps) {
  const { t } = useTranslation();
  const { system } = useServices();
  const { isPermissionDenied, isImporting, error, importPhotos } = photoImport;
  const names = useWatch({ control: form.control, name: 'photoUris' });
  const canAdd = !isPermissionDenied && names.length < maxPhotoCount;

  function setNames(changedNames: string[]) {
    form.setValue('photoUris', changedNames, { shouldDirty: true });
  }

  async function addPhotos() {
    const addedNames = await importPhotos(maxPhotoCount - names.length);
    setNames([...form.getValues('photoUris'), ...addedNames]);
  }

  return (
    <Card className="gap-3">
      <View className="flex-row items-center justify-between">
        <CardTitle title={t('diary.photos.title')} />
        <Text variant="secondary" color="mutedForeground" isTabular>
          {`${names.length} / ${maxPhotoCount}`}
        </Text>
      </View>
      {error && (
        <Notice icon={TriangleAlert} tone="destructive" message={t(`diary.photos.${error}`)} />
      )}
      {(canAdd || names.length > 0) && (
        <PhotoGrid
          names={names}
          onRemove={(removedName) => setNames(names.filter((name) => name !== removedName))}
          lastCell={
            canAdd && <AddPhotosTile isBusy={isImporting} onPress={() => void addPhotos()} />
          }
        />
      )}
      {isPermissionDenied && (
        <>
          <Notice
            icon={ImageOff}
            message={t('diary.photos.permissionDenied')}
            detail={t('diary.photos.permissionHint')}
          />
          <Button
            label={t('common.openSettings')}
            variant="ghost"
            size="small"
            onPress={() => void system.openSettings()}
          />
        </>
      )}
    </Card>
  );
}
