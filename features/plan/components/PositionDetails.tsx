import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { Platform, useWindowDimensions, View } from 'react-native';

import { FormTextField } from '~/components/form';
import { Button, Card, CardTitle, compactFontScale, Text } from '~/components/ui';
import { useTranslation } from '~/hooks/useTranslation';

import { useLocationFields } from '../hooks/useLocationFields';
import type { PlanFormApi } from '../hooks/usePlanForm';
import type { Axis } from '../util/coordinates/parseAngle';
import { parseCoordinates } from '../util/parseCoordinates';
import { isPaste, parseAxisField } from '../util/planForm';
import { NorthCard } from './NorthCard';

const axes = ['lat', 'lon'] as const;

/** iOS's numeric keypads have no minus key; Android's has one. */
const signedKeyboardType = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

function CoordinatesCard({ form }: { form: PlanFormApi }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { clearPlace, setCoordinates } = useLocationFields(form);

  function handleAxisEdit(axis: Axis, text: string, previousText: string) {
    clearPlace();
    if (!isPaste(previousText, text) || parseAxisField(text, axis) !== null) return;
    const result = parseCoordinates(text);
    if (result.ok) setCoordinates(result);
  }

  return (
    <Card className="gap-3">
      <View className="gap-1">
        <CardTitle title={t('plans.location.title')} />
        <Text variant="secondary" color="mutedForeground">
          {t('plans.location.signHint')}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-3">
        {axes.map((axis) => (
          <FormTextField
            key={axis}
            control={form.control}
            name={axis}
            label={t(`plans.location.${axis}`)}
            unit="°"
            autoCapitalize="none"
            autoCorrect={false}
            keyboardType={signedKeyboardType}
            className={fontScale > compactFontScale ? 'w-full' : 'min-w-[140px] flex-1'}
            onEdit={(text, previousText) => handleAxisEdit(axis, text, previousText)}
          />
        ))}
      </View>
    </Card>
  );
}

/** Latitude, longitude and north, collapsed until the user opens them or one has an error. */
export function PositionDetails({ form }: { form: PlanFormApi }) {
  const { t } = useTranslation();
  const { errors } = useFormState({ control: form.control, name: [...axes, 'northBearing'] });
  const [isExpanded, setIsExpanded] = useState(false);
  const hasError = Boolean(errors.lat ?? errors.lon ?? errors.northBearing);
  if (hasError && !isExpanded) setIsExpanded(true);

  return (
    <>
      <Button
        label={t('plans.form.positionDetails')}
        icon={isExpanded ? ChevronUp : ChevronDown}
        aria-expanded={isExpanded}
        variant="ghost"
        className="-my-2"
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <>
          <CoordinatesCard form={form} />
          <NorthCard form={form} />
        </>
      )}
    </>
  );
}
