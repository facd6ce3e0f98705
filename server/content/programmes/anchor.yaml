employer_id: anchor
title: Getting to know Mr Baptiste
role: Care assistant
art: teapot
brief: Help a new resident who lives with dementia to feel at home in his first week.
skills: [empathy, communication]
career_ids:
  - care-worker
  - care-home-manager
  - occupational-therapist
  - healthcare-assistant
  - dietitian
host:
  name: Marek
  role: Senior carer
  art: man_beard
steps:
  - scene: Mr Baptiste moved in on Monday. He has dementia, and he’s unsettled. Remember that we work in his home. He doesn’t live in our workplace.
  - read: At dawn each day he puts on his coat and tries the front door. What is the likeliest reason?
    document:
      title: 'Life story: Winston Baptiste'
      lines:
        - Born in St Lucia, came to Leeds at 19
        - Postman for 38 years, up at 05:00
        - Loves cricket and strong tea
        - Hears best with his left ear
        - Dislikes being rushed
    correct: He thinks it’s time for work
    incorrect:
      - He is too cold in his bedroom
      - He wants to annoy the night staff
    explanation: What looks like odd behaviour usually has a reason. A life story helps you find it.
  - choice: It’s 05:30 and he tells you that he’s late for his round.
    best:
      text: Ask about his round and sort the home’s post together
      outcome: He relaxes at once. You’ve met his need to feel useful.
    fair:
      text: Offer him a strong tea in the lounge
      outcome: It settles him for ten minutes, then he’s back at the door.
    poor:
      text: Remind him firmly that he retired twenty years ago
      outcome: To him it’s shocking news. He’s upset all morning and can’t remember why.
  - sort: He’s getting dressed. What keeps him independent?
    groups:
      Helps:
        - Showing two shirts to choose from
        - Laying clothes out in order
      Takes over:
        - Doing his buttons to save time
        - Picking his outfit for him
    explanation: Skills that aren’t used fade faster. Good care is doing things with someone, at their pace.
  - read: His care plan aims for 1,500 ml a day. How far short was Thursday?
    chart:
      style: bar
      title: What he drank
      unit: ml
      points:
        - { label: Mon, value: 1500 }
        - { label: Tue, value: 1400 }
        - { label: Wed, value: 900 }
        - { label: Thu, value: 650 }
    correct: 850 ml
    incorrect:
      - 650 ml
      - 950 ml
    explanation: 1,500 − 650 is 850 ml. Drinking too little can worsen confusion and cause falls, so you tell Marek today.
  - quiz: You notice a bruise on his arm that nobody has recorded. What do you do?
    correct: Record it and tell Marek now
    incorrect:
      - Wait a few days to see if it fades
      - Ask the other residents who did it
    explanation: There may be a simple cause, but an unexplained injury is always reported. That is safeguarding.
  - write: Write this morning’s care note. Stick to what you saw and did.
    model_answer: 05:30 Mr Baptiste was at the front door and said he was late for work. We sorted the post together and he became calm. He drank 250 ml of tea. Small bruise on left arm, reported to Marek.
    criteria:
      - Includes times and amounts
      - Facts, not labels like “difficult”
      - Says who you told
ending: By Friday Mr Baptiste is taking the post round with you each morning, and eating breakfast afterwards.
