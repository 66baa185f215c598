import { useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useGazetteerIndex } from '~/features/gazetteer';
import { useTranslation } from '~/hooks/useTranslation';

import type { Plan } from '../model/plan';
import { getEarlierSites, searchEarlierSites } from '../util/earlierSites';
import { parseLocationQuery, searchTowns, type LocationResult } from '../util/locationSearch';
import { parseCoordinates } from '../util/parseCoordinates';
import { getLocationValues, isPaste } from '../util/planForm';
import { useLocationFields } from './useLocationFields';
import type { PlanFormApi } from './usePlanForm';

/** The results for the text of the "Where?" field, and what editing that text does. */
export function useLocationSearch(form: PlanFormApi, earlierPlans: readonly Plan[]) {
  const { control, getValues, setValue, trigger } = form;
  const { language } = useTranslation();
  const { indexText, hasFailed, loadIndex } = useGazetteerIndex();
  const fields = useLocationFields(form);
  const [text, chosenText, latText] = useWatch({
    control,
    name: ['locationText', 'chosenText', 'lat'],
  });
  const [isOpen, setIsOpen] = useState(false);
  /** What the location fields held before typed coordinates filled them. */
  const replacedValuesRef = useRef(getLocationValues(undefined));

  const earlierSites = isOpen ? getEarlierSites(earlierPlans) : [];
  const query = parseLocationQuery(text);
  const isBlank = text === '' && latText === '';
  const results = [
    ...(query || isBlank ? searchEarlierSites(earlierSites, text) : []),
    ...(query && indexText !== null ? searchTowns(indexText, query, language) : []),
  ];
  const isAwaitingIndex = Boolean(query?.placeText) && indexText === null;

  function open() {
    setIsOpen(true);
    void loadIndex();
  }

  function chooseResult(result: LocationResult) {
    fields.chooseResult(result);
    Keyboard.dismiss();
  }

  /** Only for a link or a Plus Code: an input method's commit of a name also counts as a paste. */
  async function chooseOnlyResult(pastedText: string) {
    const pastedQuery = parseLocationQuery(pastedText);
    if (!pastedQuery?.url && !pastedQuery?.shortPlusCode) return;
    const loadedText = await loadIndex();
    if (loadedText === null || getValues('locationText') !== pastedText) return;
    const [result, otherResult] = searchTowns(loadedText, pastedQuery, language);
    if (result && !otherResult) chooseResult(result);
  }

  /** Call after the form has taken `nextText`. */
  function handleEdit(nextText: string) {
    open();
    setValue('chosenText', '', { shouldDirty: true });
    const result = parseCoordinates(nextText);
    const wasValid = parseCoordinates(text).ok;
    if (result.ok) {
      if (!wasValid) replacedValuesRef.current = { ...getValues() };
      fields.setCoordinates(result);
    } else if (wasValid && result.reason !== 'empty') {
      // Erasing "24.5, 121" passes through "24.5, 1", whose coordinates must not stay behind.
      fields.setLocationValues(replacedValuesRef.current);
    }
    // Half-typed text is validated on blur, and pasted text at once.
    const isPasted = isPaste(text || chosenText, nextText);
    if (result.ok || isPasted) void trigger('locationText');
    if (isPasted) void chooseOnlyResult(nextText);
  }

  /** Clearing a chosen result also removes its location. */
  function clear() {
    if (chosenText !== '') fields.setLocationValues(getLocationValues(undefined));
    fields.setChosenText('');
  }

  return {
    displayedText: text || chosenText,
    chosenText,
    query,
    results,
    isLoading: isAwaitingIndex && !hasFailed,
    hasFailed: isAwaitingIndex && hasFailed,
    open,
    handleEdit,
    chooseResult,
    clear,
  };
}
