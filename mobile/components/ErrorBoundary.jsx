import { Component } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <View style={styles.content}>
          <EmptyState
            icon="alert-circle-outline"
            title="Something went wrong"
            hint="Hopword couldn't show this screen. Your links are safe."
            action={{ label: 'Retry', onPress: () => this.setState({ hasError: false }) }}
          />
        </View>
      </Screen>
    );
  }
}

const styles = StyleSheet.create({ content: { flex: 1, justifyContent: 'center' } });
