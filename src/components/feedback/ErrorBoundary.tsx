import { t } from "i18next";
import { Component, type ReactNode } from "react";

import { RecoveryView } from "./RecoveryView";

interface Props {
  onError: (error: unknown) => void;
  children: ReactNode;
}

interface State {
  hasError: boolean;
}

export class ErrorBoundary extends Component<Props, State> {
  override state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <RecoveryView
        message={t("states.renderErrorMessage")}
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
