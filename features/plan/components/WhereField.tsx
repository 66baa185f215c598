import ExternalLink from 'lucide-react-native/icons/external-link';
import History from 'lucide-react-native/icons/history';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View, type TextInput } from 'react-native';

import {
  Button,
  compactFontScale,
  IconButton,
  ListRow,
  TextField,
  useDoubleTapGuard,
} from '~/components/ui';
import { useOpenLink } from '~/hooks/useOpenLink';
import { useAnnouncement, useFocusRestoration } from '~/hooks/useScreenReader';
import { useTranslation } from '~/hooks/useTranslation';

import { useLocationSearch } from '../hooks/useLocationSearch';
import type { PlanFormApi } from '../hooks/usePlanForm';
import type { Plan } from '../model/plan';
import type { LocationResult } from '../util/locationSearch';

const iconsBySource = { earlierSite: History, town: MapPin, plusCode: MapPinned };

interface ResultListProps {
  results: readonly LocationResult[];
  onChoose: (result: LocationResult) => void;
}

function ResultList({ results, onChoose }: ResultListProps) {
  const { t } = useTranslation();
  useAnnouncement([t('placeSearch.resultCount', { count: results.length })]);
  return (
    <View>
      {results.map((result) => {
        const { source, name, location } = result;
        const description = t(`placeSearch.sources.${source}`, { area: result.description });
        return (
          <ListRow
            key={[source, name, location.lat, location.lon].join()}
            icon={iconsBySource[source]}
            label={name}
            description={description}
            accessibleName={`${name}, ${description}`}
            onPress={() => onChoose(result)}
          />
        );
      })}
    </View>
  );
}

interface WhereFieldProps {
  form: PlanFormApi;
  earlierPlans: readonly Plan[];
  /** Shown below the field, unless the search has something to show there. */
  status: ReactNode;
}

/** Takes a place name, an address, a link or coordinates, and lists what a name finds. */
export function WhereField({ form, earlierPlans, status }: WhereFieldProps) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const {
    field: { ref, onChange, onBlur },
    fieldState: { error },
    formState: { submitCount },
  } = useController({ control: form.control, name: 'locationText' });
  const search = useLocationSearch(form, earlierPlans);
  const { query, results } = search;
  const [bestResult] = results;
  const url = query?.url;
  // Choosing a result moves "Use my location" to where the list was.
  useDoubleTapGuard(search.chosenText);
  const { focusRef, restoreFocus } = useFocusRestoration<TextInput>();

  function chooseResult(result: LocationResult) {
    search.chooseResult(result);
    restoreFocus();
  }

  /** The form's schema refuses all text without coordinates, whatever the search finds. */
  function getErrorMessage(): string | undefined {
    if (search.isLoading) return undefined;
    if (bestResult) return error && submitCount > 0 ? t('placeSearch.chooseResult') : undefined;
    return search.hasFailed ? t('placeSearch.loadFailed') : error?.message;
  }

  function getHint(): string | undefined {
    if (bestResult || !query?.placeText) return undefined;
    return t(search.isLoading ? 'placeSearch.loading' : 'placeSearch.errors.unrecognized');
  }

  const errorMessage = getErrorMessage();
  const hint = getHint();

  return (
    <View className="gap-1.5">
      <TextField
        ref={(input) => {
          ref(input);
          focusRef.current = input;
        }}
        label={t('placeSearch.label')}
        placeholder={t('placeSearch.placeholder')}
        value={search.displayedText}
        error={errorMessage}
        hint={hint}
        maxFontSizeMultiplier={compactFontScale}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        onFocus={search.open}
        onBlur={onBlur}
        onChangeText={(text) => {
          onChange(text);
          search.handleEdit(text);
        }}
        onSubmitEditing={() => query && bestResult && chooseResult(bestResult)}
        trailing={
          search.displayedText !== '' && (
            <IconButton
              label={t('common.clear')}
              icon={X}
              color="mutedForeground"
              className="-mr-3"
              onPress={search.clear}
            />
          )
        }
      />
      {bestResult && <ResultList results={results} onChoose={chooseResult} />}
      {url ? (
        <Button
          label={t('placeSearch.openLink')}
          icon={ExternalLink}
          variant="outline"
          size="small"
          className="mt-1.5"
          onPress={() => openLink(url)}
        />
      ) : null}
      {!bestResult && !errorMessage && !hint && status}
    </View>
  );
}
