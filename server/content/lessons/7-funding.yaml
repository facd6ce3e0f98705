id: funding
title: Find the money
art: money_bag
brief: Compare savings, loans, grants and investors.
skills: [leadership, problem_solving]
career_ids: []
host:
  name: Bex
  role: Founder
  art: woman_office_worker_medium_light_skin_tone
steps:
  - scene: Two years on, Kit is 18 and needs £4,000 for a cargo bike and tools. All money has a price. You pay with interest, with ownership or with time.
  - sort: What does each kind of money cost you?
    groups:
      Repay with interest:
        - A bank loan
        - An overdraft
      Give up a share:
        - An angel investor
      Neither:
        - A grant
        - Saved-up profit
    explanation: Borrowing is debt, and selling a share is equity. Growing on your own profit is called bootstrapping.
  - quiz: An investor offers £4,000 for 20% of the business. What value does that put on all of it?
    correct: £20,000
    incorrect:
      - £8,000
      - £80,000
    explanation: 20% is a fifth, so multiply by five. She would own a fifth of everything that it ever becomes.
  - read: Winter is quiet. If this goes on, when does the cash reach zero?
    chart:
      style: line
      title: Forecast cash in the bank
      unit: £
      points:
        - { label: Sep, value: 1200 }
        - { label: Oct, value: 900 }
        - { label: Nov, value: 600 }
        - { label: Dec, value: 300 }
    correct: January
    incorrect:
      - March
      - December
    explanation: It falls by £300 a month. The time left is your runway, and even profitable firms fail when it runs out.
  - choice: A stranger online offers the full amount today, if Kit pays a £200 fee first.
    best:
      text: Refuse and report it
      outcome: It’s a loan fee scam. Real lenders can be checked on the Financial Conduct Authority’s register.
    fair:
      text: Ask for it in writing
      outcome: A convincing letter arrives. Scammers have printers too.
    poor:
      text: Pay, since £200 is small next to £4,000
      outcome: The stranger and the £200 both disappear.
  - write: Would you take a loan or an investor in Kit’s place? Why?
    model_answer: I’d take the investor, because winter is quiet and loan repayments would still be due. I’d lose a fifth of future profits, but gain someone with experience.
    criteria:
      - Makes a choice
      - Gives a benefit
      - Admits the cost
ending: 'You know what money really costs. One thing is left: asking for it.'
