id: pricing
title: Costs and pricing
art: coin
brief: Set a price that covers your costs and respects your time.
skills: [problem_solving, leadership]
career_ids: []
host:
  name: Bex
  role: Founder
  art: woman_office_worker_medium_light_skin_tone
steps:
  - scene: Kit took £110 in the trial and feels rich. But money coming in is revenue. Profit is what’s left after costs, and it’s the one that keeps you going.
  - sort: Sort Kit’s costs.
    groups:
      Fixed (same every month):
        - Insurance
        - Phone plan
      Variable (rises with each job):
        - Inner tubes
        - Brake pads
        - Chain oil
    explanation: Fixed costs arrive even if you sell nothing, so keep them low while you’re starting.
  - read: How many services a month cover all the costs?
    document:
      title: Kit’s numbers
      lines:
        - 'Price of a service: £20'
        - 'Parts for each service: £8'
        - 'Fixed costs: £60 a month'
    correct: '5'
    incorrect:
      - '3'
      - '8'
    explanation: Each job leaves £12, and £60 ÷ £12 is 5. That’s the break-even point.
  - read: What does the chart show?
    chart:
      style: bar
      title: Monthly profit at each price
      unit: £
      points:
        - { label: £12 (20 jobs), value: 20 }
        - { label: £20 (14 jobs), value: 108 }
        - { label: £26 (10 jobs), value: 120 }
        - { label: £35 (4 jobs), value: 48 }
    correct: The busiest price isn’t the most profitable
    incorrect:
      - The highest price always earns the most
      - Cheaper is always better
    explanation: At £26 Kit does half the work of £12, for six times the profit.
  - choice: A rival starts offering services for £10.
    best:
      text: Keep the price and stress the home visits
      outcome: Kit loses two bargain hunters and keeps the busy parents.
    fair:
      text: Add a cheaper, puncture-only option
      outcome: It wins a few jobs, though they barely pay for the journey.
    poor:
      text: Charge £9
      outcome: That leaves £1 a job. Kit would need sixty a month just to break even.
  - write: A customer says, “£26? The parts only cost £8!” Reply.
    model_answer: That’s true. The rest covers my time, tools and insurance, and I come to your door, so there’s no trip across town. If anything’s not right, I’ll come back for free.
    criteria:
      - Stays friendly
      - Explains the value
      - Doesn’t apologise for the price
ending: The numbers work. Now give people something to remember.
