id: pitching
title: Make your pitch
art: microphone
brief: Tell the story in a minute and handle hard questions.
skills: [communication, resilience]
career_ids: []
host:
  name: Bex
  role: Founder
  art: woman_office_worker_medium_light_skin_tone
steps:
  - scene: Kit has one minute in front of three investors. They’ll hear twenty pitches today and remember two. A pitch is a true story with a request at the end.
  - order: Arrange the pitch.
    items:
      - The problem
      - Your solution
      - Proof that it’s working
      - What you’re asking for
    explanation: Make them feel the problem first. Then each part answers the question that the last one raised.
  - sort: Which lines earn their place?
    groups:
      Keep:
        - We’ve fixed 310 bikes
        - Six in ten customers come back
      Cut:
        - We have no competition
        - Everyone will want this
    explanation: Investors trust numbers that you’ve already achieved. There’s always competition, even if it’s the bus.
  - read: What would improve it most?
    document:
      title: Draft slide
      lines:
        - 'Title: Our Journey So Far'
        - 140 words in small print
        - Three charts
        - A photo of Kit’s cat
    correct: One chart, with its point as the title
    incorrect:
      - A smaller font, to fit more detail
      - Reading every word aloud
    explanation: People can’t read and listen at once. Give each slide one idea.
  - choice: An investor asks what it costs to insure a second mechanic. Kit doesn’t know.
    best:
      text: “I don’t know. I’ll tell you by tomorrow.”
      outcome: The email arrives that evening. She’s more impressed by that than by the slides.
    fair:
      text: Talk about customer numbers instead
      outcome: She notices the dodge and asks again.
    poor:
      text: Make up a confident figure
      outcome: She used to work in insurance. Now she doubts every other number.
  - write: Pitch any idea in three sentences.
    model_answer: Hundreds of bikes in our town sit broken because the shop is too far away. Doorstep Bikes fixes them at home, and we’ve done 310 so far. We’re asking for £4,000 to buy a cargo bike and double our visits.
    criteria:
      - Problem and solution
      - One piece of proof
      - A clear request
ending: Kit gets the investment. Now it’s your turn to build a business in Startup Bay.
