import { countScreenRenders } from '../../support/countRenders';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { MAX_BRAND_TEST_COUNT } from '../../../src/games/business/brand';
import {
  evaluatePitch,
  getInitialPitch,
  recordPitch,
} from '../../../src/games/business/pitch';
import type { Business } from '../../../src/games/business/types';
import type { RootRoutes } from '../../../src/navigation/types';
import {
  createBrandedBusiness,
  createTradingBusiness,
} from '../../games/business/strategies';
import { createTestDevice } from '../../support/createTestDevice';
import { renderApp } from '../../support/renderApp';

const tradingBusiness = createTradingBusiness(3);

async function openScreen(screenName: keyof RootRoutes, current: Business) {
  const device = createTestDevice();
  let document = { content: { current, past: [] }, revision: 1 };
  device.api.addRoute('GET /business', () => ({ body: document }));
  device.api.addRoute('PUT /business', ({ body }) => {
    const { content } = body as typeof document;
    document = { content, revision: document.revision + 1 };
    return { body: { ...document, reward: null } };
  });
  await renderApp({ device, screen: screenName });
}

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

describe('MonthPlanScreen', () => {
  it('updates the forecast when the price changes', async () => {
    await openScreen('MonthPlan', tradingBusiness);
    const forecast = (await screen.findByText(/^\d+–\d+$/)).props.children;
    await pressButton('Increase Price');

    expect(screen.queryByText(forecast)).toBeNull();
  });

  it('blocks a plan that costs more than the cash', async () => {
    await openScreen('MonthPlan', { ...tradingBusiness, cash: 50 });
    await pressButton('Increase Marketing');

    expect(
      screen.getByRole('button', { name: 'Open for January' }),
    ).toBeDisabled();
  });

  it('warns when slow sales would not cover the wages', async () => {
    await openScreen('MonthPlan', tradingBusiness);
    await pressButton('Increase Helpers');
    await pressButton('Increase Helpers');

    expect(screen.getByText(/^Risky/)).toBeOnTheScreen();
  });

  it('repeats a step while its button is held', async () => {
    await openScreen('MonthPlan', tradingBusiness);
    fireEvent(
      await screen.findByRole('button', { name: 'Increase Marketing' }),
      'longPress',
    );
    act(() => jest.advanceTimersByTime(90));
    act(() => jest.advanceTimersByTime(90));

    expect(screen.getByText('£400')).toBeOnTheScreen();
  });

  it('shows the accounts after the month is played', async () => {
    await openScreen('MonthPlan', tradingBusiness);
    await pressButton('Open for January');

    expect(await screen.findByText('Profit and loss')).toBeOnTheScreen();
  });

  it('explains when the business is no longer trading', async () => {
    await openScreen('MonthPlan', { ...tradingBusiness, cash: -1 });

    expect(
      await screen.findByText('Your business has changed'),
    ).toBeOnTheScreen();
  });
});

describe('NewBusinessScreen', () => {
  it('does not render the screen on a keystroke', async () => {
    const getRenderCount = countScreenRenders();
    await openScreen('NewBusiness', tradingBusiness);
    await screen.findByLabelText('Name your business');
    const renderCount = getRenderCount();

    fireEvent.changeText(screen.getByLabelText('Name your business'), 'Hello');

    expect(screen.getByLabelText('Name your business')).toHaveDisplayValue(
      'Hello',
    );
    expect(renderCount).toBeGreaterThan(0);
    expect(getRenderCount()).toBe(renderCount);
  });
});

describe('BrandStudioScreen', () => {
  it('does not render the screen on a keystroke', async () => {
    const getRenderCount = countScreenRenders();
    await openScreen('BrandStudio', {
      ...createBrandedBusiness(3),
      brand: null,
      isBrandLaunched: false,
    });
    fireEvent.press(await screen.findByRole('tab', { name: 'Tagline' }));
    const renderCount = getRenderCount();

    fireEvent.changeText(screen.getByLabelText('Your tagline'), 'Hello');

    expect(screen.getByLabelText('Your tagline')).toHaveDisplayValue('Hello');
    expect(renderCount).toBeGreaterThan(0);
    expect(getRenderCount()).toBe(renderCount);
  });

  it('offers only the launch after the last test', async () => {
    await openScreen('BrandStudio', {
      ...createBrandedBusiness(3),
      isBrandLaunched: false,
      brandTestCount: MAX_BRAND_TEST_COUNT,
    });
    await screen.findByRole('button', { name: 'Launch this brand' });

    expect(screen.queryByRole('button', { name: /^Change it/ })).toBeNull();
  });
});

describe('InvestorOffersScreen', () => {
  it('lets a founder without offers start trading', async () => {
    const business = createBrandedBusiness(3);
    const responses = evaluatePitch(
      business,
      { ...getInitialPitch(business), angles: ['hype', 'hype', 'hype'] },
      [null, null, null],
    );
    await openScreen('InvestorOffers', recordPitch(business, responses));
    await pressButton('Carry on without a deal');

    expect(await screen.findByText('You can serve')).toBeOnTheScreen();
  });
});

describe('BusinessScreen', () => {
  it('lists a closed business among the earlier ones', async () => {
    await openScreen('Business', tradingBusiness);
    await pressButton('Close this business');
    await pressButton('Close it');

    expect(await screen.findByText('Closed after 0 months')).toBeOnTheScreen();
  });
});
