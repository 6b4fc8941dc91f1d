import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Page, PageHeader, SearchField } from '../../../components';
import type { ScreenProps } from '../../../navigation/routes';
import { space } from '../../../themes';
import { ProductList } from './ProductList';
import { ProductStock } from './ProductStock';

export function StockInquiryScreen({
  navigation,
  route: { params },
}: ScreenProps<'StockInquiry'>): ReactElement {
  const { t } = useTranslation('stock');
  // A search ends when the screen is pointed at a product, by a tap here or by an alert.
  const [search, setSearch] = useState({ text: '', params });
  const query = search.params === params ? search.text : '';
  const shownId = params?.productId;

  const open = useCallback(
    (productId: string) => {
      Keyboard.dismiss();
      // The first product gets a screen of its own, so that Back returns to the results.
      if (shownId) navigation.setParams({ productId });
      else navigation.push('StockInquiry', { productId });
    },
    [navigation, shownId],
  );

  return (
    <Page>
      <PageHeader title={t('inquiry.title')} />
      <View style={styles.search}>
        <SearchField
          placeholder={t('inquiry.search')}
          value={query}
          onChangeText={(text) => setSearch({ text, params })}
        />
      </View>
      {shownId && !query ? (
        <ProductStock key={shownId} productId={shownId} />
      ) : (
        <ProductList query={query} onOpen={open} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.sm },
});
