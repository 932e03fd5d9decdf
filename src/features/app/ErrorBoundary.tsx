import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { MessageScreen } from '../../components/layout/MessageScreen';
import { t } from '../../i18n';
import type { Logger } from '../../services/logger';

interface ErrorBoundaryProps {
  logger: Logger;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** The store and its subscribers are outside this boundary, so saving continues after an error. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.logger.logError('Rendering failed.', error);
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <MessageScreen>
        <EmptyState
          icon={TriangleAlert}
          tone="warning"
          headingLevel={1}
          title={t('storage.crash.title')}
          message={t('storage.crash.message')}
        >
          <Button
            label={t('storage.tryAgain')}
            onPress={() => this.setState({ hasError: false })}
          />
        </EmptyState>
      </MessageScreen>
    );
  }
}
