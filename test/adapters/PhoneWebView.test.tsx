import { fireEvent, render, screen } from '@testing-library/react-native';
import { PhoneWebView } from '../../src/adapters/PhoneWebView';
import { pages } from '../fakes/native/reactNativeWebView';

const mockOpenLink = jest.fn();

jest.mock('react-native-webview', () => jest.requireActual('../fakes/native/reactNativeWebView'));
jest.mock('../../src/hooks/useOpenLink', () => ({ useOpenLink: () => mockOpenLink }));

const MESSAGE = `"It's quoted"`;

function renderWebView() {
  render(<PhoneWebView label="Story" html="<p>Text</p>" message={MESSAGE} />);
}

const getWebView = () => screen.getByLabelText('Story');

test('posts no message before the page has loaded', () => {
  renderWebView();

  expect(pages).toEqual([{ messages: [] }]);
});

test('posts the message unchanged once the page has loaded', () => {
  renderWebView();

  fireEvent(getWebView(), 'loadEnd');

  expect(pages).toEqual([{ messages: [MESSAGE] }]);
});

test.each(['contentProcessDidTerminate', 'renderProcessGone'])(
  'restores the page after %s',
  (eventName) => {
    renderWebView();
    fireEvent(getWebView(), 'loadEnd');

    fireEvent(getWebView(), eventName);
    fireEvent(getWebView(), 'loadEnd');

    expect(pages[1]).toEqual({ messages: [MESSAGE] });
  },
);

test.each([
  ['https://video.test/1', true],
  ['about:blank', true],
  ['intent://video.test/1', false],
  ['file:///data/earshot.db', false],
])('the permission to load %s is %s', (url, expected) => {
  renderWebView();

  expect(getWebView().props.onShouldStartLoadWithRequest({ url })).toBe(expected);
});

test('opens a new window as a link', () => {
  renderWebView();

  fireEvent(getWebView(), 'openWindow', { nativeEvent: { targetUrl: 'https://harbor.test/' } });

  expect(mockOpenLink).toHaveBeenCalledWith('https://harbor.test/');
});
