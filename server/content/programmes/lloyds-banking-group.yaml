employer_id: lloyds-banking-group
title: Can the florist afford a van?
role: Business banking adviser
art: bank
brief: Decide whether to lend to a small business, and protect its owner from a scam on the way.
skills: [problem_solving, communication]
career_ids:
  - bank-customer-adviser
  - financial-adviser
  - mortgage-adviser
  - insurance-underwriter
  - investment-analyst
host:
  name: Hannah
  role: Relationship manager
  art: woman_office_worker_medium_skin_tone
steps:
  - scene: Omar runs a flower shop and wants £12,000 for a delivery van. A good loan helps him grow. A bad one could sink him, so saying yes isn’t always the kind thing.
  - read: Repayments would be £380 a month. Which month is the worry?
    chart:
      style: bar
      title: Cash left after the shop’s bills
      unit: £ a month
      points:
        - { label: Nov, value: 700 }
        - { label: Dec, value: 1400 }
        - { label: Jan, value: 300 }
        - { label: Feb, value: 1900 }
        - { label: Mar, value: 1600 }
    correct: January
    incorrect:
      - November
      - February
    explanation: He’d be £80 short. Lenders look at the leanest month as well as the average, because repayments don’t take a month off.
  - read: Which is true of the long loan?
    document:
      title: Two loan offers for £12,000
      lines:
        - 'Short: £380 a month for 36 months'
        - 'Long: £245 a month for 60 months'
    correct: It costs more in total
    incorrect:
      - It is cheaper monthly and overall
      - It costs exactly the same in the end
    explanation: Short totals £13,680 and long totals £14,700. Smaller payments are easier to meet, but he pays interest for longer.
  - sort: Weigh up his application.
    groups:
      Lowers the risk:
        - Six years of steady trading
        - A signed contract with a hotel
      Raises the risk:
        - One customer brings half his sales
        - No savings for emergencies
    explanation: No business is risk-free. Your job is to see the risks clearly and judge whether he could cope with them.
  - write: Explain his two options fairly.
    model_answer: The three-year loan costs £1,020 less overall, but you’d need to save up for January. The five-year loan costs more, but you could afford it every month. Which matters more to you?
    criteria:
      - Gives the total cost
      - Gives the monthly effect
      - Leaves the choice with him
  - choice: 'The loan is agreed. Omar rings: the dealer has emailed new bank details and wants paying within the hour.'
    best:
      text: Ask him to ring the dealer on a number he already has
      outcome: The dealer sent no such email. You’ve just saved him £12,000.
    fair:
      text: Send £1 first to test the account
      outcome: It arrives, but that only proves that the criminal’s account works.
    poor:
      text: Send it quickly so that he doesn’t lose the van
      outcome: The money is gone in minutes. Changed details plus urgency is a classic fraud.
  - quiz: That evening a friend asks if the flower shop is doing well. What do you say?
    correct: That you can’t discuss anyone’s banking
    incorrect:
      - That it’s fine, without giving any figures
      - That January is tough
    explanation: Even good news is confidential. People only share their finances with a bank that they can trust.
ending: Omar gets his van from the real dealer, with repayments that he can manage even in January.
