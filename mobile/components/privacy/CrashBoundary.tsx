import { Component, type ReactNode } from 'react';
import { setListOpen } from '@/hooks/useMapStore';
import { reportCrash } from '@/services/diagnostics/record';
import { CrashNotice } from './CrashNotice';

/** Keeps an error in one screen from closing the app. */
export class CrashBoundary extends Component<{ children: ReactNode }, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: unknown): void {
    void reportCrash('screen', error);
    // Closes the list and any sheet, or recovery would draw again what has just failed.
    setListOpen(false);
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashNotice onRecover={() => this.setState({ hasCrashed: false })} />;
  }
}
