import { Component } from 'react';
import { i18n } from '../i18n/i18n';
import EmptyState from './EmptyState';

export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    return this.state.hasError ? (
      <EmptyState
        scene="studio"
        palette="night"
        message={i18n.t('errors.unexpected')}
        actionLabel={i18n.t('common.retry')}
        onAction={() => this.setState({ hasError: false })}
      />
    ) : (
      this.props.children
    );
  }
}
