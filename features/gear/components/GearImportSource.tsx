import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { Button, Card, CardTitle, Notice, ScrollBody, Text, TextField } from '~/components/ui';
import { useExclusiveAction } from '~/hooks/useExclusiveAction';
import { useServices } from '~/hooks/useServices';
import { useTranslation } from '~/hooks/useTranslation';

import { readGearListFile } from '../util/gearImport';
import type { GearListRow } from '../util/gearListRow';
import { parseGearList, type GearListResult } from '../util/parseGearList';

interface GearImportSourceProps {
  text: string;
  onChangeText: (text: string) => void;
  onParsed: (rows: GearListRow[]) => void;
}

/** A longer list scrolls inside its field, which keeps its error in view. */
const maxTextHeightPx = 200;

export function GearImportSource({ text, onChangeText, onParsed }: GearImportSourceProps) {
  const { t } = useTranslation();
  const { documentPicker, files } = useServices();
  const [errors, setErrors] = useState<{ file?: string; text?: string }>({});

  function handleResult(source: keyof typeof errors, result: GearListResult) {
    Keyboard.dismiss();
    if (result.ok) return onParsed(result.rows);
    const { reason, lineNumber = 0 } = result;
    setErrors({ [source]: t(`gearImport.errors.${reason}`, { lineNumber }) });
  }

  async function readPickedFile() {
    const uri = await documentPicker.pickFile();
    if (!uri) return;
    handleResult('file', await readGearListFile(files, uri).finally(() => files.remove(uri)));
  }

  const { run: pickFile, isPending } = useExclusiveAction(() =>
    readPickedFile().catch(() => setErrors({ file: t('transfer.openFailed') })),
  );

  return (
    <ScrollBody
      footer={
        <Button
          label={t('gearImport.preview')}
          disabled={text.trim() === ''}
          onPress={() => handleResult('text', parseGearList(text))}
        />
      }
    >
      <Card className="gap-3">
        <CardTitle title={t('gearImport.file.title')} />
        {errors.file ? (
          <Notice icon={TriangleAlert} tone="destructive" message={errors.file} />
        ) : (
          <Text color="mutedForeground">{t('gearImport.file.message')}</Text>
        )}
        <Button
          label={t('gearImport.file.choose')}
          icon={FileSpreadsheet}
          variant="secondary"
          isBusy={isPending}
          onPress={pickFile}
        />
      </Card>
      <Card>
        <TextField
          label={t('gearImport.text.label')}
          placeholder={t('gearImport.text.placeholder')}
          hint={t('gearImport.text.hint')}
          error={errors.text}
          value={text}
          onChangeText={(value) => {
            setErrors({});
            onChangeText(value);
          }}
          multiline
          autoCorrect={false}
          style={{ maxHeight: maxTextHeightPx }}
        />
      </Card>
    </ScrollBody>
  );
}
