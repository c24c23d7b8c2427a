import {Component, type PropsWithChildren, type ReactNode} from 'react';
import {reportError} from '@/shared/platform/crashReports';
import {HaltScreen} from './HaltScreen';

interface State {
  crashed: boolean;
}

export class CrashBoundary extends Component<PropsWithChildren, State> {
  state: State = {crashed: false};

  static getDerivedStateFromError(): State {
    return {crashed: true};
  }

  componentDidCatch(error: Error): void {
    reportError(error);
  }

  render(): ReactNode {
    return this.state.crashed ? (
      <HaltScreen
        cause="crashed"
        onRetry={() => this.setState({crashed: false})}
      />
    ) : (
      this.props.children
    );
  }
}
