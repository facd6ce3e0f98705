import {
  getStage,
  listShareholdings,
  STARTING_CASH,
} from '../../../src/games/business/business';
import {
  closeRound,
  evaluatePitch,
  getInitialPitch,
  listQuestions,
  recordPitch,
  type Pitch,
} from '../../../src/games/business/pitch';
import { createBrandedBusiness } from './strategies';

const business = createBrandedBusiness(3);
const correctAnswers = listQuestions(business).map(
  question => question.correctOption,
);
const PROFIT_PITCH: Pitch = {
  angles: ['profit', 'profit', 'profit'],
  amount: 3000,
  equityPercent: 15,
};

function getProfitInvestorResponse(
  overrides: Partial<Pitch> = {},
  answers: (number | null)[] = correctAnswers,
) {
  return evaluatePitch(business, { ...PROFIT_PITCH, ...overrides }, answers)[0];
}

describe('pitch', () => {
  it('interests an investor more when the slides match their priority', () => {
    expect(getProfitInvestorResponse().interest).toBeGreaterThan(
      getProfitInvestorResponse({ angles: ['growth', 'growth', 'growth'] })
        .interest,
    );
  });

  it('gets no offer for hype alone', () => {
    const responses = evaluatePitch(
      business,
      { ...PROFIT_PITCH, angles: ['hype', 'hype', 'hype'] },
      correctAnswers,
    );

    expect(responses.map(response => response.offer)).toEqual([
      null,
      null,
      null,
    ]);
  });

  it('rates an admission of not knowing above a wrong answer', () => {
    expect(
      getProfitInvestorResponse({}, [null, null, null]).interest,
    ).toBeGreaterThan(getProfitInvestorResponse({}, [-1, -1, -1]).interest);
  });

  it('loses interest when the share offered overvalues the business', () => {
    expect(
      getProfitInvestorResponse({ equityPercent: 5 }).points.price,
    ).toBeLessThan(0);
  });

  it('starts from a share that investors think fair', () => {
    const { amount, equityPercent } = getInitialPitch(business);

    expect(
      getProfitInvestorResponse({ amount, equityPercent }).points.price,
    ).toBeGreaterThanOrEqual(-1);
  });

  it('takes the whole share when the founder offers more than was needed', () => {
    expect(
      getProfitInvestorResponse({ equityPercent: 40 }).offer?.equityPercent,
    ).toBe(40);
  });

  it('waits for a decision while offers are open', () => {
    expect(getStage(recordPitch(business, [getProfitInvestorResponse()]))).toBe(
      'offers',
    );
  });

  it('adds an accepted investment to the cash', () => {
    const response = getProfitInvestorResponse();

    expect(
      closeRound(recordPitch(business, [response]), response.offer).cash,
    ).toBe(STARTING_CASH + 3000);
  });

  it('starts trading when the round closes without a deal', () => {
    expect(getStage(closeRound(recordPitch(business, []), null))).toBe(
      'trading',
    );
  });
});

describe('dilution', () => {
  it('shrinks the founder and the first investor in the same proportion', () => {
    const holdings = listShareholdings([
      { investorId: 'amara', amount: 3000, equityPercent: 20 },
      { investorId: 'kofi', amount: 8000, equityPercent: 25 },
    ]);

    expect(holdings.map(holding => holding.percent)).toEqual([60, 15, 25]);
  });
});
