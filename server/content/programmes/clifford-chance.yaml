employer_id: clifford-chance
title: Buying the crisp company
role: Trainee solicitor
art: balance_scale
brief: Your client wants to buy a snack maker. Read the small print before they sign.
skills: [problem_solving, communication]
career_ids:
  - solicitor
  - paralegal
  - legal-executive
  - patent-attorney
  - conveyancer
host:
  name: Adaeze
  role: Senior associate
  art: woman_office_worker_medium_dark_skin_tone
steps:
  - scene: Our client is paying £20 million for Crunchwell Crisps. First we check what they’re really getting. It’s called due diligence, and it’s like a survey before you buy a house.
  - read: Which clause threatens the deal?
    document:
      title: Contract with Crunchwell’s biggest customer
      lines:
        - 4. Orders are delivered within 5 days.
        - 9. Prices are reviewed each April.
        - 14. The supermarket may end this contract if Crunchwell gets a new owner.
        - 18. English law applies.
    correct: Clause 14
    incorrect:
      - Clause 9
      - Clause 18
    explanation: It’s a change of control clause. Your client could buy the company and lose its main customer the next morning.
  - sort: More issues turn up. Which specialist team takes each one?
    groups:
      Employment:
        - A sacked driver is bringing a claim
        - Staff are owed holiday pay
      Intellectual property:
        - The founder owns the trade mark personally
        - A rival copied the packet design
    explanation: Big deals are team efforts. The trade mark matters most, as your client thinks that the brand is included.
  - quiz: The driver’s claim might cost £80,000. How do you protect your client?
    correct: Have the seller agree to cover it
    incorrect:
      - Leave it out of the report until it’s decided
      - Ask the driver politely to drop it
    explanation: That promise is an indemnity. Much of commercial law is deciding in advance who pays if something goes wrong.
  - choice: On the train, you realise that you sent a confidential draft to the wrong person.
    best:
      text: Ring Adaeze immediately
      outcome: She contacts them and the firm’s risk team within minutes. Mistakes happen, and speed limits the harm.
    fair:
      text: Ask the person to delete it, and mention it next week
      outcome: They do, but the firm had duties that couldn’t wait a week.
    poor:
      text: Delete it from your sent items
      outcome: Now a slip has become dishonesty, which can end a solicitor’s career.
  - order: Put the deal in order.
    items:
      - Sign a confidentiality agreement
      - Investigate the company
      - Negotiate the contract
      - Sign it
      - Pay and transfer the shares
    explanation: What you find while investigating shapes the price and the promises that you negotiate.
  - write: The client is busy. Advise her on the supermarket contract in three sentences.
    model_answer: The supermarket can walk away once you own Crunchwell. It’s the biggest customer, so the company would be worth much less. We recommend getting its written agreement to stay before you pay.
    criteria:
      - The problem comes first
      - Why it matters to her
      - A clear recommendation
ending: The supermarket agrees to stay, the seller signs over the brand and the deal completes on Friday.
