import { runInNewContext } from 'node:vm';
import { Component } from 'react';
import { View } from 'react-native';

/** The page of each view that was mounted, with the messages that its window received. */
export const pages: { messages: string[] }[] = [];

export class WebView extends Component {
  messages: string[] = [];

  componentDidMount() {
    pages.push({ messages: this.messages });
  }

  injectJavaScript(script: string) {
    runInNewContext(script, { window: { postMessage: (message) => this.messages.push(message) } });
  }

  render() {
    return <View {...this.props} />;
  }
}

afterEach(() => void pages.splice(0));
