import React from 'react';
import { useTranslation } from 'react-i18next';
import type { BadgeSize } from '../../api/badges';
import { ChoiceChips } from '../../components/ChoiceChips';
import { Section } from '../../components/Section';
import { usePreferencesStore } from '../../stores/preferences';

const SIZES: readonly BadgeSize[] = ['4x3', 'a6', 'label'];

/** The choice is stored on the phone, because a door prints on one stock all day. */
export function BadgeSizeChoice() {
  const { t } = useTranslation();
  const size = usePreferencesStore(state => state.badgeSize);
  return (
    <Section title={t('badges.sizeLabel')} description={t(`badges.sizeDetail.${size}`)}>
      <ChoiceChips
        label={t('badges.sizeLabel')}
        options={SIZES.map(value => ({ value, label: t(`badges.size.${value}`) }))}
        value={size}
        onChange={badgeSize => usePreferencesStore.setState({ badgeSize })}
      />
    </Section>
  );
}
