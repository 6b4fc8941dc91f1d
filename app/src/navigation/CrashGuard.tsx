import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { EmptyState, Page } from '../components';
import { i18next } from '../i18n';

/** An error while drawing would close a release build. This offers a way back instead. */
export class CrashGuard extends Component<{ children: ReactNode }, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    const t = i18next.getFixedT(null, 'kit');
    return (
      <Page>
        <EmptyState
          glyph={TriangleAlert}
          tone="bad"
          title={t('error.crashTitle')}
          message={t('error.crash')}
          action={{ label: t('error.restart'), onPress: () => this.setState({ crashed: false }) }}
        />
      </Page>
    );
  }
}
