id: brand
title: Build a brand
art: artist_palette
brief: Choose a name, a look and a promise that you can keep.
skills: [creativity, communication]
career_ids: []
host:
  name: Bex
  role: Founder
  art: woman_office_worker_medium_light_skin_tone
steps:
  - scene: A brand is what people say about you when you’ve left. The name and logo are just the hook that they hang it on.
  - order: What comes first when you build a brand?
    items:
      - Know your customer
      - Decide your promise
      - Choose a name and look to match
      - Keep the promise every time
    explanation: Start with the logo and you’re decorating something that you haven’t designed yet.
  - read: Why does Doorstep Bikes win?
    document:
      title: What parents said a week after seeing each name
      lines:
        - 'Xtreme Cyklz: 2 of 10 recalled it, “sounds risky”'
        - 'KB Services: 1 of 10, “plumbers?”'
        - 'Doorstep Bikes: 8 of 10, “they come to you”'
    correct: It’s memorable and explains the offer
    incorrect:
      - It sounds the most exciting to teenagers
      - It is the shortest one to type
    explanation: Test a name on customers, not on yourself. Can they say it, spell it and guess what you do?
  - quiz: What should Kit do before printing anything?
    correct: Check that nobody has trade marked the name
    incorrect:
      - Find the printer with the biggest bulk discount
      - Make the logo look like a famous one
    explanation: You can search UK trade marks for free. Changing your name later costs far more.
  - sort: The promise is “safe, simple and on time”. What fits?
    groups:
      On brand:
        - A text when Kit is on the way
        - A signed safety checklist
      Off brand:
        - Videos of no-hands wheelies
        - A price list with 40 options
    explanation: Every contact with a customer either builds the promise or chips at it.
  - write: Write a name and a tagline for a dog-walking business.
    model_answer: Muddy Miles. Tired dog, clean paws, home by five.
    criteria:
      - Easy to say and spell
      - Promises a benefit
      - Has some personality
ending: Doorstep Bikes has a name and a promise. Now people need to hear about it.
