import { Component } from "react";

/** Shows `fallback(tryAgain)` in place of children that threw while drawing. */
export class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  render() {
    const { fallback, children } = this.props;
    return this.state.hasCrashed
      ? fallback(() => this.setState({ hasCrashed: false }))
      : children;
  }
}
