employer_id: bbc
title: On air at six
role: Trainee journalist
art: studio_microphone
brief: A rumour about a swimming pool is spreading online. Find the truth before the evening bulletin.
skills: [communication, resilience]
career_ids:
  - journalist
  - tv-presenter
  - tv-producer
  - content-creator
host:
  name: Carys
  role: News editor
  art: woman_white_hair
steps:
  - scene: A post says that Eastfield pool is closing for good because the roof fell in. It has thousands of shares. We’re on air at six, and I’d rather be second than wrong.
  - quiz: The post has a dramatic photo of a collapsed roof. What’s your first check?
    correct: Search for older copies of the image
    incorrect:
      - Count how many people have shared it so far
      - See if the comments believe it
    explanation: A reverse image search takes seconds. This one is from another country, six years ago.
  - sort: Sort your sources.
    groups:
      First-hand:
        - The engineer’s inspection report
        - A lifeguard who was on duty
      Hearsay:
        - A caller whose cousin heard something
        - An account with no name
    explanation: Ask everybody how they know. Then look for a second, independent source.
  - read: Which headline is accurate?
    document:
      title: Council report, page 14
      lines:
        - Rust was found in two roof beams.
        - No part of the roof has fallen.
        - The pool will shut for repairs for about six months.
        - Funding is to be voted on in March.
    correct: Pool shuts after rust found in roof
    incorrect:
      - Pool to close for ever over roof danger
      - Council pays for six-month pool repair
    explanation: It isn’t closing for good, and the money hasn’t been agreed. A headline can’t go further than the facts.
  - choice: At 17:15 a swimming coach tells you that the council ignored warnings for years.
    best:
      text: Ask for proof and put it to the council
      outcome: She has emails, and the council sends a response. You run both.
    fair:
      text: Leave it out altogether
      outcome: That’s safe, but you may have missed the real story.
    poor:
      text: Run it now, since it’s her claim and not yours
      outcome: Broadcasting an accusation makes you responsible for it, and the council had no chance to reply.
  - order: Build the report with the most important part first.
    items:
      - The pool shuts today for six months
      - Engineers found rust in the roof
      - Swimmers and the council react
      - The pool first opened in 1974
    explanation: News is written so that it can be cut from the bottom when time runs short.
  - write: Write the presenter’s opening lines. They should take about ten seconds to read.
    model_answer: Eastfield swimming pool has shut for around six months after rust was found in its roof. The council says that pictures online showing a collapse are not of the pool.
    criteria:
      - The news is in the first sentence
      - Easy to say aloud
      - Only checked facts
ending: Your story leads the bulletin. You weren’t first, but you were the one who got it right.
