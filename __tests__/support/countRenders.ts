import * as textFieldModule from '../../src/components/forms/TextField';
import * as screenModule from '../../src/components/layout/Screen';

/** Starts to count the renders of `Screen`, and returns a function that gives the count. Call it before the app is rendered. */
export function countScreenRenders(): () => number {
  const renderScreen = jest.spyOn(screenModule, 'Screen');
  renderScreen.mockClear();
  return () => renderScreen.mock.calls.length;
}

/** Starts to record the renders of `TextField`, and returns a function that gives the labels rendered since its previous call. */
export function recordFieldRenders(): () => string[] {
  const renderField = jest.spyOn(textFieldModule, 'TextField');
  return () => {
    const labels = renderField.mock.calls.map(([{ label }]) => label);
    renderField.mockClear();
    return labels;
  };
}
