employer_id: greater-manchester-police
title: The bike shop break-in
role: Student police officer
art: police_car
brief: Attend a burglary, protect the evidence and follow it wherever it leads.
skills: [communication, problem_solving]
career_ids:
  - police-officer
  - detective
  - forensic-scientist
  - border-force-officer
host:
  name: PC Rahman
  role: Tutor constable
  art: woman_police_officer_medium_skin_tone
steps:
  - scene: Four bikes were stolen from a shop overnight. People think policing is chases. Mostly it’s listening carefully and writing things down properly.
  - order: You’re first to arrive. What do you do?
    items:
      - Check that nobody is hurt or in danger
      - Tape off the broken door
      - Take first accounts from witnesses
      - Write up your statement
    explanation: Life comes first, then the scene. Evidence that is trampled in the first few minutes is gone for good.
  - choice: The owner, close to tears, starts sweeping up the glass.
    best:
      text: Gently stop her and explain why
      outcome: She puts the kettle on instead. The scene examiner finds a fingerprint on one shard.
    fair:
      text: Photograph the floor, then let her carry on
      outcome: You have a record, but any prints or fibres are in the bin.
    poor:
      text: Shout that she’s destroying evidence
      outcome: She stops, but a victim now feels like a suspect.
  - sort: A neighbour saw something. Sort your questions.
    groups:
      Fair:
        - Tell me everything you saw
        - Describe the vehicle
      Leading:
        - Was it a white van?
        - He was young, wasn’t he?
    explanation: Leading questions can plant details in someone’s memory and weaken the case in court.
  - read: What does the evidence say about Kyle?
    document:
      title: Timeline
      lines:
        - 01:52 Camera shows the door undamaged
        - 02:14 Shop alarm goes off
        - 02:21 Camera shows a van leaving
        - The owner suspects Kyle, 19, who “hangs about”
        - Kyle’s work scanned him in from 22:00 to 06:00
    correct: It points away from him
    incorrect:
      - It is enough to arrest him
      - It shows that he drove the van
    explanation: You’d confirm it with his workplace, but a hunch isn’t grounds for arrest. Police must follow leads that point away from a suspect too.
  - quiz: Why is every exhibit sealed, labelled and signed for?
    correct: To show that nobody tampered with it
    incorrect:
      - So that the owner can claim on her insurance
      - To keep the store room tidy
    explanation: It’s called continuity. A court needs to know who had the item at every moment.
  - write: Update the shop owner at the end of your shift.
    model_answer: We’ve found a fingerprint and we’re tracing a van from the camera. I can’t promise that we’ll get the bikes back, but their frame numbers will help. I’ll ring you on Thursday either way.
    criteria:
      - Says what’s been done
      - Is honest about the chances
      - Says when she’ll hear more
ending: A frame number in an online advert leads to all four bikes. The teenager had nothing to do with it.
