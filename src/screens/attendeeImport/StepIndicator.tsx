import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { colors, radii } from '../../constants/theme';

const STEPS = ['file', 'columns', 'preview'] as const;

export function StepIndicator({ step }: { step: (typeof STEPS)[number] }) {
  const { t } = useTranslation();
  const currentIndex = STEPS.indexOf(step);
  const label = t('attendeeImport.stepLabel', {
    number: currentIndex + 1,
    name: t(`attendeeImport.step.${step}`),
  });
  return (
    <View accessible role="group" aria-label={label} style={styles.steps}>
      {STEPS.map((name, index) => (
        <View key={name} style={styles.step}>
          <View style={[styles.bar, index <= currentIndex && styles.reachedBar]} />
          <Text
            variant="captionStrong"
            color={index === currentIndex ? colors.text : colors.textSecondary}
          >
            {t(`attendeeImport.step.${name}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', gap: 6, marginBottom: 2 },
  step: { flex: 1, gap: 6 },
  bar: { height: 4, borderRadius: radii.pill, backgroundColor: colors.track },
  reachedBar: { backgroundColor: colors.accent },
});
