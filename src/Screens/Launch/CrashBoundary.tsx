import {Component} from 'react';
import type {ReactNode} from 'react';
import {Trouble} from './Trouble';

interface State {
  crash: {error: unknown} | null;
}

/** When a screen throws, the services keep running and Retry draws the screens anew. */
export class CrashBoundary extends Component<{children: ReactNode}, State> {
  state: State = {crash: null};

  static getDerivedStateFromError(error: unknown): State {
    return {crash: {error}};
  }

  render(): ReactNode {
    const {crash} = this.state;
    return crash ? (
      <Trouble
        kind="crashed"
        error={crash.error}
        onRetry={() => this.setState({crash: null})}
      />
    ) : (
      this.props.children
    );
  }
}
