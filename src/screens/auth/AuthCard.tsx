import React, { type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle, Path } from 'react-native-svg';
import { Logo } from '../../components/Logo';
import { Text } from '../../components/Text';
import { colors, radii, shadows, spacing } from '../../constants/theme';

interface AuthCardProps {
  title: string;
  message: string;
  children: ReactNode;
}

export function AuthCard({ title, message, children }: AuthCardProps) {
  const insets = useSafeAreaInsets();
  const verticalPadding = Math.max(insets.top, insets.bottom) + spacing.gutter;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Backdrop />
      <ScrollView
        contentContainerStyle={[styles.content, { paddingVertical: verticalPadding }]}
        keyboardShouldPersistTaps="handled"
      >
        <View style={styles.card}>
          <Logo />
          <View style={styles.heading}>
            <Text variant="display" role="heading">
              {title}
            </Text>
            <Text color={colors.textSecondary}>{message}</Text>
          </View>
          {children}
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

function Backdrop() {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width={230} height={210} style={styles.topLeft}>
        <Path d="M0 0h230c-4 100-120 80-230 210z" fill={colors.accentBorder} />
      </Svg>
      <Svg width={60} height={200} style={styles.topRight}>
        <Circle cx={70} cy={130} r={70} fill={colors.accentWell} />
      </Svg>
      <Svg width={70} height={200} style={styles.bottomLeft}>
        <Circle cx={-10} cy={80} r={80} fill={colors.accentWell} />
      </Svg>
      <Svg width={280} height={220} style={styles.bottomRight}>
        <Path d="M280 0C190 150 20 100 0 220h280z" fill={colors.accentBackdrop} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter,
  },
  card: {
    gap: spacing.card,
    width: '100%',
    maxWidth: 420,
    padding: 24,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.dialog,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  heading: { gap: 6 },
  topLeft: { position: 'absolute', top: 0, left: 0 },
  topRight: { position: 'absolute', top: 0, right: 0 },
  bottomLeft: { position: 'absolute', bottom: 0, left: 0 },
  bottomRight: { position: 'absolute', bottom: 0, right: 0 },
});
