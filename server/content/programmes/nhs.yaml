employer_id: nhs
title: A shift on Ward 9
role: Student nurse
art: hospital
brief: Look after a patient the day after her hip operation, and notice when something changes.
skills: [empathy, teamwork]
career_ids:
  - nurse
  - childrens-nurse
  - mental-health-nurse
  - midwife
  - healthcare-assistant
  - doctor
  - physiotherapist
  - operating-department-practitioner
host:
  name: Tunde
  role: Charge nurse
  art: man_health_worker_dark_skin_tone
steps:
  - scene: Morning! You’re with me in bay two. Mrs Hale is 78 and had a new hip yesterday. Nurses spend more time with her than anyone, so we notice trouble first.
  - order: You’re about to take her observations. What order do you work in?
    items:
      - Clean your hands
      - Introduce yourself and check who she is
      - Explain and ask if it’s OK
      - Take the readings
      - Write them on her chart
    explanation: Clean hands come before any contact. You need the right patient and her consent before you start, and a reading only helps the team once it’s recorded.
  - read: A resting adult usually takes 12 to 20 breaths a minute. When was she first outside that range?
    chart:
      style: line
      title: Mrs Hale’s breathing
      unit: breaths a minute
      points:
        - { label: '02:00', value: 15 }
        - { label: '06:00', value: 17 }
        - { label: '08:00', value: 21 }
        - { label: '10:00', value: 26 }
    correct: 08:00
    incorrect:
      - 06:00
      - '10:00'
    explanation: It was 21 at 08:00 and it’s still climbing. Faster breathing is often the earliest sign that a patient is getting worse.
  - choice: She’s muddled about where she is, which is new. Tunde is in the next bay, busy with medicines.
    best:
      text: Interrupt Tunde now
      outcome: He comes straight over. New confusion with fast breathing is always worth an interruption.
    fair:
      text: Repeat her readings in ten minutes to be sure
      outcome: The readings are worse. Checking was sensible, but she lost ten minutes.
    poor:
      text: Let her sleep, as she’s probably just tired
      outcome: An hour later she’s hard to wake. Sudden confusion is never just old age.
  - sort: Tunde phones the doctor using SBAR, a handover checklist. Sort his notes.
    groups:
      Situation:
        - Breathing 26 a minute
        - Newly confused
      Background:
        - Hip replaced yesterday
        - Has type 2 diabetes
    explanation: Situation is what’s happening now. Background is the history. Assessment and Recommendation come next, so the doctor knows what you think and what you need.
  - quiz: A caller says he’s her neighbour and asks what’s wrong with her. What can you tell him?
    correct: Nothing, unless she has agreed
    incorrect:
      - The basics, but not her test results
      - Anything, if he knows her date of birth
    explanation: Health information belongs to the patient. You can kindly take a message and suggest that he speaks to her family.
  - write: Her daughter, who is allowed updates, arrives looking frightened. What do you say?
    model_answer: I can see you’re worried. Your mum is breathing faster and is a bit confused, so the doctor is with her now. Let’s find you a seat, and I’ll ask Tunde to come and explain.
    criteria:
      - Notices how she feels
      - Gives facts in plain words
      - Makes no promise you can’t keep
ending: Mrs Hale had a chest infection. Because you spotted it early, she started antibiotics within the hour.
