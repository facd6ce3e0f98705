id: testing
title: Test your idea
art: test_tube
brief: Find out cheaply whether anyone will really buy.
skills: [resilience, problem_solving]
career_ids: []
host:
  name: Bex
  role: Founder
  art: woman_office_worker_medium_light_skin_tone
steps:
  - scene: Kit wants to spend £600 of savings on tools and a website. Hold on! Every idea is a pile of guesses, so test the scariest guess for as little as you can.
  - quiz: Which guess should Kit test first?
    correct: That parents will pay
    incorrect:
      - That orange is the best colour for the logo
      - That a website can take bookings
    explanation: If that one is wrong, nothing else matters.
  - order: Put the experiment in order.
    items:
      - Write down the guess
      - Set a pass mark
      - Run a small trial
      - Compare the result with the pass mark
      - Carry on or change course
    explanation: Set the pass mark first. Afterwards, it’s too easy to call any result a success.
  - sort: How strong is each piece of evidence?
    groups:
      Strong:
        - Six people paid a deposit
        - A customer came back with a second bike
      Weak:
        - The post got 200 likes
        - A friend said “I’d totally use that”
    explanation: The more it costs someone to say yes, the more their yes means.
  - read: What should Kit do?
    chart:
      style: bar
      title: Bookings in the trial, pass mark 5
      unit: bookings
      points:
        - { label: Bring it to Kit, value: 2 }
        - { label: Fixed at school, value: 3 }
        - { label: Fixed at your home, value: 11 }
    correct: Switch to home visits
    incorrect:
      - Offer all three equally
      - Drop the whole idea
    explanation: The problem was right, but the first solution wasn’t. Changing direction on evidence is called a pivot.
  - write: How could you test a cake delivery idea this week for under £10?
    model_answer: With an adult’s help, I’d show a one-page menu to twenty neighbours and take orders before buying any ingredients. If five pay, I’ll bake.
    criteria:
      - Cheap and quick
      - Asks for a real commitment
      - Has a pass mark
ending: Real people paid real money. Time to see if it makes a profit.
