// Catches a rendering error, reports it, and offers to start the app's screens again.
import { Component } from 'react';
import { ServicesContext } from '../../hooks/useServices';
import CrashView from './CrashView';

export default class CrashBoundary extends Component {
  static contextType = ServicesContext;

  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error) {
    this.context.system.hideSplashScreen();
    // Reported as fatal, so that the report survives the restart.
    this.context.analytics.reportCrash(error, { isFatal: true });
  }

  render() {
    return this.state.hasCrashed ? <CrashView /> : this.props.children;
  }
}
