import * as screenModule from '../../src/components/layout/Screen';

/** Starts to count the renders of `Screen`, and returns a function that gives the count. Call it before the app is rendered. */
export function countScreenRenders(): () => number {
  const renderScreen = jest.spyOn(screenModule, 'Screen');
  renderScreen.mockClear();
  return () => renderScreen.mock.calls.length;
}
