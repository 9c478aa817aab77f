import React from 'react';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import { colors } from '../../constants/theme';
import type { PdfViewProps } from '../types';

export function PdfView({ url, onLoad, onError }: PdfViewProps) {
  return (
    <Pdf
      source={{ uri: url }}
      // The library's default disables certificate validation.
      trustAllCerts={false}
      style={styles.pdf}
      onLoadComplete={() => onLoad()}
      onError={() => onError()}
    />
  );
}

const styles = StyleSheet.create({
  pdf: { flex: 1, width: '100%', backgroundColor: colors.panel },
});
