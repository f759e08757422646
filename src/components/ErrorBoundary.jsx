import { Component } from 'react';
import { StyleSheet, View } from 'react-native';

import Button from './Button.jsx';
import EmptyState from './EmptyState.jsx';
import { lightTheme } from '../styles/theme.js';

/** Passes a render error to `onError`, and offers to mount `children` again. */
export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <View style={styles.screen}>
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title="Something went wrong"
          message="Everything you saved is still here."
        >
          <Button label="Try again" onPress={() => this.setState({ hasError: false })} />
        </EmptyState>
      </View>
    );
  }
}

// The boundary is outside the theme provider, so its content uses the light theme.
const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: lightTheme.colors.background },
});
