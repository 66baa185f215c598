import Star from 'lucide-react-native/icons/star';
import { Pressable, View } from 'react-native';

import { Field, Icon } from '~/components/ui';
import { useServices } from '~/hooks/useServices';
import { useTranslation } from '~/hooks/useTranslation';

const ratings = [1, 2, 3, 4, 5] as const;

function RatingStar({ isFilled, sizePx }: { isFilled: boolean; sizePx: number }) {
  return (
    <Icon
      icon={Star}
      size={sizePx}
      color={isFilled ? 'sun' : 'controlBorder'}
      strokeWidth={1.5}
      isFilled={isFilled}
    />
  );
}

export function RatingStars({ rating, sizePx = 15 }: { rating: number; sizePx?: number }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('diary.rating.value', { rating })}
      className="flex-row gap-0.5"
    >
      {ratings.map((value) => (
        <RatingStar key={value} isFilled={value <= rating} sizePx={sizePx} />
      ))}
    </View>
  );
}

interface RatingFieldProps {
  value: number | null;
  onChange: (rating: number | null) => void;
}

/** A tap on the chosen star clears the rating. */
export function RatingField({ value, onChange }: RatingFieldProps) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const chosenRating = ratings.find((rating) => rating === value);
  return (
    <Field
      label={t('diary.rating.label')}
      hint={t(chosenRating ? `diary.rating.meanings.star${chosenRating}` : 'diary.rating.unrated')}
    >
      <View role="radiogroup" aria-label={t('diary.rating.label')} className="-my-1 flex-row">
        {ratings.map((rating) => (
          <Pressable
            key={rating}
            role="radio"
            aria-label={t('diary.rating.stars', { count: rating })}
            aria-checked={rating === value}
            onPress={() => {
              haptics.playTick();
              onChange(rating === value ? null : rating);
            }}
            className="h-11 w-11 items-center justify-center active:opacity-60"
          >
            <RatingStar isFilled={rating <= (value ?? 0)} sizePx={34} />
          </Pressable>
        ))}
      </View>
    </Field>
  );
}
