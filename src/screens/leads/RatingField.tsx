import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { FieldFrame } from '../../components/form/FieldFrame';
import { Touchable } from '../../components/Touchable';
import { colors } from '../../constants/theme';

const RATINGS = [1, 2, 3, 4, 5];

interface RatingFieldProps {
  value: number | null;
  onChange(value: number | null): void;
}

/** Pressing the chosen star again clears the rating. */
export function RatingField({ value, onChange }: RatingFieldProps) {
  const { t } = useTranslation();
  return (
    <FieldFrame label={t('sponsors.rating')}>
      <View role="radiogroup" aria-label={t('sponsors.rating')} style={styles.stars}>
        {RATINGS.map(rating => (
          <Touchable
            key={rating}
            role="radio"
            aria-label={t('sponsors.stars', { count: rating })}
            aria-checked={rating === value}
            onPress={() => onChange(rating === value ? null : rating)}
            style={styles.star}
          >
            <Star isFilled={rating <= (value ?? 0)} />
          </Touchable>
        ))}
      </View>
    </FieldFrame>
  );
}

function Star({ isFilled }: { isFilled: boolean }) {
  return (
    <Svg width={36} height={36} viewBox="0 0 24 24">
      <Path
        d="M12 2.5l2.9 6.1 6.6.9-4.8 4.6 1.2 6.6-5.9-3.2-5.9 3.2 1.2-6.6L2.5 9.5l6.6-.9z"
        fill={isFilled ? colors.accent : colors.surface}
        stroke={isFilled ? colors.accentText : colors.inputBorder}
        strokeWidth={1.1}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row', marginLeft: -6 },
  star: { padding: 6 },
});
