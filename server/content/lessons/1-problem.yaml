id: problem
title: Find a problem
art: light_bulb
brief: Good businesses begin with something that annoys people.
skills: [problem_solving, creativity]
career_ids:
  - entrepreneur
host:
  name: Bex
  role: Founder
  art: woman_office_worker_medium_light_skin_tone
steps:
  - scene: I’m Bex, and I’ve started three businesses. Two flopped, because I built things that nobody needed. This time we’ll follow Kit, 16, and start with a problem instead.
  - sort: Kit has filled a notebook. Which notes are problems, and which are already solutions?
    groups:
      Problem:
        - My bike has had a flat for weeks
        - The repair shop shuts before I get home
      Solution:
        - An app for cyclists
        - A tyre vending machine
    explanation: Fall in love with the problem. There may be ten ways to solve it, and your first is unlikely to be the best.
  - read: Which is both common and something that Kit could solve?
    chart:
      style: bar
      title: What stops 50 students cycling to school?
      unit: students
      points:
        - { label: Bike needs fixing, value: 21 }
        - { label: Busy roads, value: 17 }
        - { label: Rain, value: 9 }
        - { label: Helmet hair, value: 3 }
    correct: Broken bikes
    incorrect:
      - Busy roads
      - Helmet hair
    explanation: Roads matter too, but Kit can’t rebuild them. Look for a problem that is common, painful and within your reach.
  - choice: Kit discovers that a bike shop across town already does repairs.
    best:
      text: Find out why people don’t use it
      outcome: It’s two miles away, and you can’t ride a broken bike there. That’s the gap.
    fair:
      text: Copy it, but charge less
      outcome: Some people are tempted, but the bikes are still stuck in their sheds.
    poor:
      text: Give up, as the idea is taken
      outcome: A competitor is proof that people will pay. Kit walks away from a real chance.
  - quiz: Which is the best sign that a problem really hurts?
    correct: People already spend time or money on it
    incorrect:
      - Your family say that it’s a lovely idea
      - Nobody has ever mentioned it before
    explanation: Clumsy workarounds, like taping up a tyre, show that people want a fix.
  - write: Describe a problem that you’ve noticed. Who has it, and when?
    model_answer: Students who stay for clubs are starving by five, but the canteen shuts at two. They walk to the petrol station and miss the start of practice.
    criteria:
      - Names who has it
      - Says what it costs them
      - Doesn’t jump to a solution
ending: You have a problem worth solving. Next, find out who has it most.
