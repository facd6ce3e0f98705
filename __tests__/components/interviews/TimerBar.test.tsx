import '../../../src/i18n';
import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { TimerBar } from '../../../src/components/interviews/TimerBar';
import { setAppState } from '../../support/appState';

function renderTimer() {
  const onParentRender = jest.fn();
  function Parent() {
    onParentRender();
    return <TimerBar durationSeconds={10} color="white" />;
  }
  render(
    <NavigationContainer>
      <Parent />
    </NavigationContainer>,
  );
  return onParentRender;
}

function advanceSeconds(seconds: number) {
  act(() => jest.advanceTimersByTime(seconds * 1000));
}

describe('TimerBar', () => {
  it('counts down each second', () => {
    renderTimer();
    advanceSeconds(3);

    expect(screen.getByText('0:07')).toBeOnTheScreen();
  });

  it('does not re-render its parent on a tick', () => {
    const onParentRender = renderTimer();
    advanceSeconds(3);

    expect(onParentRender).toHaveBeenCalledTimes(1);
  });

  it('does not count the time spent in the background', () => {
    renderTimer();
    setAppState('background');
    advanceSeconds(60);
    setAppState('active');
    advanceSeconds(1);

    expect(screen.getByText('0:09')).toBeOnTheScreen();
  });

  it('gives a whole minute when extended after running out', () => {
    renderTimer();
    advanceSeconds(30);
    fireEvent.press(screen.getByRole('button', { name: 'Add 1 min' }));

    expect(screen.getByText('1:00')).toBeOnTheScreen();
  });
});
