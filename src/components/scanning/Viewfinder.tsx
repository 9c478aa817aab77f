import React, { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useAdapters } from '../../adapters/AdaptersContext';
import type { CameraPermission, ScanTone } from '../../adapters/types';
import { colors, spacing } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Text } from '../Text';

const BRACKET_COLORS: Record<ScanTone, string> = {
  accepted: colors.scannerSuccess,
  duplicate: colors.caution,
  rejected: colors.scannerDanger,
};

export const Brackets = memo(({ tone }: { tone?: ScanTone }) => {
  return (
    <View aria-hidden style={styles.brackets}>
      <Svg width="100%" height="100%" viewBox="0 0 280 280" style={styles.bracketImage}>
        <Path
          d="M3 54V29A26 26 0 0 1 29 3h25M226 3h25a26 26 0 0 1 26 26v25M277 226v25a26 26 0 0 1-26 26h-25M54 277H29a26 26 0 0 1-26-26v-25"
          fill="none"
          stroke={tone ? BRACKET_COLORS[tone] : colors.textInverse}
          strokeWidth={5}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
});

interface CameraUnavailableProps {
  permission: Exclude<CameraPermission, 'granted'>;
  /** What the user can do without the camera. */
  fallbackHint?: string;
}

export function CameraUnavailable({ permission, fallbackHint }: CameraUnavailableProps) {
  const { t } = useTranslation();
  const settings = useAction(useAdapters().openSettings);
  const isDenied = permission !== 'unavailable';
  return (
    <ScrollView contentContainerStyle={styles.explanation}>
      <Icon name="camera-off" size={40} color={colors.accent} />
      <Text variant="title" role="heading" color={colors.textInverse} align="center">
        {t(isDenied ? 'scanner.cameraDeniedTitle' : 'scanner.cameraMissingTitle')}
      </Text>
      <Text color={colors.scannerTextSecondary} align="center">
        {t(isDenied ? 'scanner.cameraDeniedMessage' : 'scanner.cameraMissingMessage')}{' '}
        {fallbackHint}
      </Text>
      {isDenied && (
        <Button
          label={t('scanner.openSettings')}
          icon="settings"
          onPress={settings.run}
          style={styles.button}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  brackets: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.gutter },
  bracketImage: { maxWidth: 280, maxHeight: 280 },
  explanation: {
    flexGrow: 1,
    alignItems: 'center',
    alignSelf: 'center',
    justifyContent: 'center',
    gap: 8,
    maxWidth: 400,
    padding: spacing.gutter,
  },
  button: { marginTop: spacing.grid, paddingHorizontal: 24 },
});
