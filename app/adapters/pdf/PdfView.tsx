import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewProps } from '../../src/services/pdf';

// Paging, not `singlePage`, with which Android counts one page.
const firstPage = { fitPolicy: 2, horizontal: true, enablePaging: true } as const;
const everyPage = { fitPolicy: 0, maxScale: 4 } as const;

export function PdfView({ uri, preview, onLoad, onPage, onError }: PdfViewProps): ReactElement {
  return (
    <Pdf
      {...(preview ? firstPage : everyPage)}
      source={{ uri }}
      trustAllCerts={false}
      onLoadComplete={onLoad}
      onPageChanged={(page) => onPage?.(page)}
      onError={onError}
      renderActivityIndicator={() => <View />}
      style={styles.view}
    />
  );
}

const styles = StyleSheet.create({ view: { flex: 1, backgroundColor: 'transparent' } });
