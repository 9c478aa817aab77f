import { useNavigation } from '@react-navigation/native';
import React, { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '../../constants/theme';
import { usePreferencesStore } from '../../stores/preferences';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { ScanCardAction } from './ScanResultCard';

interface ScannerHeaderProps {
  heading: ReactNode;
  /** Null without a camera. */
  isTorchOn: boolean | null;
  onTorchChange(isTorchOn: boolean): void;
}

/** The header and the toolbar are memoized, so that a scan renders only its card. */
export const ScannerHeader = memo(({ heading, isTorchOn, onTorchChange }: ScannerHeaderProps) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isMuted = usePreferencesStore(state => state.isScannerMuted);
  return (
    <View style={[styles.header, { paddingTop: insets.top + 6 }]}>
      <IconButton icon="x" variant="dark" label={t('scanner.close')} onPress={navigation.goBack} />
      {heading}
      <IconButton
        icon={isMuted ? 'volume-off' : 'volume-2'}
        variant="dark"
        label={t(isMuted ? 'scanner.unmute' : 'scanner.mute')}
        onPress={() => usePreferencesStore.setState({ isScannerMuted: !isMuted })}
      />
      {isTorchOn !== null && (
        <IconButton
          icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
          variant="dark"
          label={t(isTorchOn ? 'scanner.torchOff' : 'scanner.torchOn')}
          onPress={() => onTorchChange(!isTorchOn)}
        />
      )}
    </View>
  );
});

export const ScannerToolbar = memo(({ actions }: { actions: readonly ScanCardAction[] }) => (
  <View style={styles.toolbar}>
    {actions.map(({ icon, label, onPress }) => (
      <Touchable key={label} onPress={onPress} style={styles.toolbarAction}>
        <Icon name={icon} color={colors.textInverse} />
        <Text variant="labelStrong" color={colors.textInverse} maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
      </Touchable>
    ))}
  </View>
));

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.card,
    paddingBottom: 8,
    // Keeps the white text readable over a bright camera image.
    backgroundColor: colors.scrim,
  },
  toolbar: { flexDirection: 'row', paddingVertical: 6 },
  toolbarAction: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 7,
    minHeight: sizes.control,
  },
});
