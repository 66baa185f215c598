import type { Coordinates } from '~/lib/coordinates';
import { roundTo } from '~/lib/math';

import type { LocationResult } from '../util/locationSearch';
import { getLocationValues, type LocationValues } from '../util/planForm';
import type { PlanFormApi } from './usePlanForm';

/** About 0.1 m. */
const fractionDigits = 6;

const editOptions = { shouldDirty: true };

/** The edits that keep the form's location fields consistent with each other. */
export function useLocationFields({ getValues, setValue, trigger }: PlanFormApi) {
  function setLocationValues({ lat, lon, placeName, isLocationApproximate }: LocationValues) {
    setValue('lat', lat, editOptions);
    setValue('lon', lon, editOptions);
    setValue('placeName', placeName, editOptions);
    setValue('isLocationApproximate', isLocationApproximate, editOptions);
    void trigger(['lat', 'lon']);
  }

  /** An exact position, which replaces any chosen place. */
  function setCoordinates({ lat, lon }: Coordinates) {
    const coordinates = { lat: roundTo(lat, fractionDigits), lon: roundTo(lon, fractionDigits) };
    setLocationValues(getLocationValues(coordinates));
  }

  /** Replaces the text of the "Where?" field with `chosenText`, which starts no search. */
  function setChosenText(chosenText: string) {
    setValue('locationText', '', { ...editOptions, shouldValidate: true });
    setValue('chosenText', chosenText, editOptions);
  }

  /** For an edit of one axis, after which the coordinates are no longer the place's. */
  function clearPlace() {
    setChosenText('');
    setValue('placeName', '', editOptions);
    setValue('isLocationApproximate', false, editOptions);
  }

  function chooseResult(result: LocationResult) {
    setChosenText(result.chosenText);
    setLocationValues(getLocationValues(result.location));
    if (result.siteName && getValues('siteName') === '') {
      setValue('siteName', result.siteName, editOptions);
    }
  }

  return { setLocationValues, setCoordinates, setChosenText, clearPlace, chooseResult };
}
