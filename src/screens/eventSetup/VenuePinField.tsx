import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../../adapters/AdaptersContext';
import type { Coordinates } from '../../adapters/types';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { colors, radii, spacing } from '../../constants/theme';

interface VenuePinFieldProps {
  pin: Coordinates | null;
  onChange(pin: Coordinates | null): void;
}

/** The pin is set in a sheet, because a map inside the form would capture its scrolling. */
export function VenuePinField({ pin, onChange }: VenuePinFieldProps) {
  const { t } = useTranslation();
  const { VenueMap } = useAdapters();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  if (!VenueMap) {
    return null;
  }
  return (
    <View style={styles.field}>
      {pin && !isOpen && (
        <View
          role="img"
          aria-label={t('eventSetup.pinPreview')}
          style={[styles.map, styles.preview]}
        >
          <VenueMap pin={pin} />
        </View>
      )}
      <ButtonRow>
        <Button
          label={pin ? t('eventSetup.movePin') : t('eventSetup.addPin')}
          icon="map-pin"
          variant="outlined"
          onPress={() => setIsOpen(true)}
        />
        {pin && (
          <Button label={t('eventSetup.removePin')} variant="text" onPress={() => onChange(null)} />
        )}
      </ButtonRow>
      {isOpen && (
        <Sheet
          title={t('eventSetup.pinTitle')}
          isScrollable={false}
          onClose={closeSheet}
          footer={<Button label={t('common.done')} onPress={closeSheet} />}
        >
          <View style={styles.sheetContent}>
            <Text color={colors.textSecondary}>{t('eventSetup.pinInstructions')}</Text>
            <View style={[styles.map, styles.editor]}>
              <VenueMap pin={pin} onPinChange={onChange} />
            </View>
          </View>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.grid },
  map: { overflow: 'hidden', borderRadius: radii.panel, backgroundColor: colors.track },
  preview: { height: 140, pointerEvents: 'none' },
  editor: { flex: 1 },
  sheetContent: {
    flex: 1,
    gap: spacing.grid,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.grid,
  },
});
