id: customer
title: Know your customer
art: bullseye
brief: Work out who you’re for, and ask questions that get true answers.
skills: [empathy, communication]
career_ids: []
host:
  name: Bex
  role: Founder
  art: woman_office_worker_medium_light_skin_tone
steps:
  - scene: When Kit says that the repair service is for everyone, I get nervous. You can’t find everyone, and you can’t please them. Let’s pick somebody.
  - read: Who is the best first customer?
    document:
      title: Kit’s interviews
      lines:
        - 'Racers: fix their own bikes and enjoy it'
        - 'Students: want it fixed, have little money'
        - 'Parents: no time, no tools, paying for bus fares instead'
    correct: Parents
    incorrect:
      - Racers
      - Students
    explanation: The student is the user, but the parent feels the cost and can pay. Users and customers aren’t always the same people.
  - sort: Which questions get truthful answers?
    groups:
      Ask this:
        - When did the bike last break?
        - What did you do about it?
      Skip this:
        - Do you like my idea?
        - Would you maybe use it one day?
    explanation: People are polite about the future. What they did in the past is evidence.
  - choice: A parent says, “I wouldn’t trust a teenager with brakes.”
    best:
      text: Ask what would make her trust it
      outcome: A checklist signed off by a qualified mechanic, she says. Kit’s neighbour is one.
    fair:
      text: Thank her and move on
      outcome: It’s polite, but other parents are thinking the same thing.
    poor:
      text: Explain why she’s wrong
      outcome: She stops talking, and Kit learns nothing.
  - quiz: The school has 800 families. A quarter have a bike that needs work each year, and Kit might win one in five of those. How many jobs is that?
    correct: '40'
    incorrect:
      - '160'
      - '200'
    explanation: 800 ÷ 4 is 200, and a fifth of that is 40. A rough estimate tells you if an idea is pocket money or a living.
  - write: Describe one ideal customer for an idea of your own.
    model_answer: Dana works full time and has two children at secondary school. Their bikes have sat broken since spring, and she hates paying for the bus. She gets her news from the parents’ group chat.
    criteria:
      - One specific person
      - What they need
      - Where to reach them
ending: You know who’ll pay and why. Now test it without spending much.
