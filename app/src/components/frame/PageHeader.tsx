import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { size, space } from '../../themes';
import { flexible, Row } from '../basics/Layout';
import { Typography } from '../basics/Typography';
import { RoundButton } from '../controls/RoundButton';

export function BackButton({ floating }: { floating?: boolean }): ReactElement {
  const { t } = useTranslation('kit');
  const navigation = useNavigation();
  return (
    <RoundButton
      glyph={ChevronLeft}
      label={t('back')}
      variant={floating ? 'floating' : 'filled'}
      onPress={() => navigation.goBack()}
    />
  );
}

interface PageHeaderProps {
  title: string;
  /** A tab's header has a larger title and no way back. */
  tab?: boolean;
  /** Buttons or a badge, at the far end. */
  children?: ReactNode;
}

export function PageHeader({ title, tab, children }: PageHeaderProps): ReactElement {
  return (
    <Row style={styles.header}>
      {!tab && <BackButton />}
      <Typography
        role="heading"
        variant={tab ? 'title' : 'heading'}
        numberOfLines={2}
        maxFontSizeMultiplier={1.25}
        style={[flexible.grow, !tab && styles.afterBack]}
      >
        {title}
      </Typography>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: size.target + space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.sm,
  },
  afterBack: { marginLeft: space.xs },
});
