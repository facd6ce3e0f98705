employer_id: sage
title: The invoice bug
role: Software developer
art: laptop
brief: Track down a bug that is overcharging a bakery’s customers, fix it and release it safely.
skills: [problem_solving, teamwork]
career_ids:
  - software-developer
  - web-developer
  - app-developer
  - product-manager
  - business-analyst
host:
  name: Mei
  role: Senior developer
  art: woman_technologist_light_skin_tone
steps:
  - scene: A bakery says our app sometimes forgets its bulk discount. “Sometimes” is the interesting word. Developers spend more time reading code than writing it, so let’s read.
  - read: Which order shows the bug?
    document:
      title: Support ticket
      lines:
        - 'Rule: 10% off orders of 50 rolls or more'
        - '49 rolls: no discount'
        - '50 rolls: no discount'
        - '51 rolls: discount'
        - '200 rolls: discount'
    correct: 50 rolls
    incorrect:
      - 49 rolls
      - 51 rolls
    explanation: “50 or more” includes 50. Bugs love boundaries, so testers always try just below, exactly on and just above.
  - read: Which change fixes it?
    document:
      title: discount.py
      is_code: true
      lines:
        - 'def get_discount(quantity):'
        - '    if quantity > 50:'
        - '        return 0.10'
        - '    return 0'
    correct: Change > to >=
    incorrect:
      - Change 50 to 51
      - Change 0.10 to 0.50
    explanation: The symbol > means “more than”, and >= means “more than or equal to”. One character was costing customers money.
  - order: How does a careful developer ship the fix?
    items:
      - Write a test that fails because of the bug
      - Change the code
      - Run all the tests
      - Ask a teammate to review it
      - Release it and watch for errors
    explanation: Seeing the test fail first proves that it really catches the bug. Running the rest shows that you broke nothing else.
  - choice: You notice messy code nearby. Rewriting it would take two days.
    best:
      text: Ship the small fix and log the tidy-up
      outcome: The bakery is sorted by lunch and the team plans the tidy-up properly.
    fair:
      text: Ship the fix and say nothing about the mess
      outcome: The customer is happy, but the next developer trips over the same code.
    poor:
      text: Rewrite everything and release it all together
      outcome: Customers are overcharged for two more days, and the big change hides a new bug.
  - sort: Now you review a teammate’s work. Sort these comments.
    groups:
      Useful:
        - What happens here if the basket is empty?
        - Could x be called total_price?
      Not useful:
        - This is a mess
        - I wouldn’t have done it like that
    explanation: A good review is about the code and gives the author something to act on.
  - write: Tell the bakery what happened, without any jargon.
    model_answer: Sorry about this. Orders of exactly 50 rolls weren’t getting your discount. We’ve fixed it today, and here is a list of the invoices affected so that you can refund them.
    criteria:
      - Owns the mistake
      - Says who was affected
      - Gives a next step
ending: The fix is live, and your test will stop that bug from ever sneaking back.
