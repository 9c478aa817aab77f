import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Avatar } from '../../components/Avatar';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { SearchField } from '../../components/SearchField';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors, fontScales, radii, sizes, spacing } from '../../constants/theme';
import { useUser } from '../../navigation/UserContext';

const SEARCH_OVERLAP = sizes.control / 2;

interface EventsHeaderProps {
  query: string;
  onQueryChange(query: string): void;
}

export function EventsHeader({ query, onQueryChange }: EventsHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const insets = useSafeAreaInsets();
  return (
    <>
      <View style={[styles.band, { paddingTop: insets.top + 8 }]}>
        <View style={[styles.content, styles.titleRow]}>
          <Text variant="headline" role="heading" maxFontSizeMultiplier={fontScales.maxPinned}>
            {t('events.appName')}
          </Text>
          <Touchable
            aria-label={t('events.account')}
            onPress={() => navigation.navigate('Account')}
          >
            <Avatar
              name={user.displayName}
              size={sizes.touchTarget}
              backgroundColor={colors.surface}
            />
          </Touchable>
        </View>
      </View>
      <View style={[styles.content, styles.search]}>
        <SearchField placeholder={t('events.search')} value={query} onChangeText={onQueryChange} />
        <ConnectionBanner />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    paddingHorizontal: spacing.gutter,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  band: {
    paddingBottom: SEARCH_OVERLAP + 14,
    borderBottomLeftRadius: radii.dialog,
    borderBottomRightRadius: radii.dialog,
    backgroundColor: colors.accent,
  },
  search: { gap: spacing.grid, marginTop: -SEARCH_OVERLAP, paddingBottom: 8 },
});
