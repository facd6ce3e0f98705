id: medicine
subject: Medicine
art: stethoscope
brief: Follow one patient from his first symptom to going home, the way that medical students learn.
skills: [empathy, problem_solving]
sector_ids: [healthcare]
career_ids:
  - doctor
  - gp
  - surgeon
  - psychiatrist
  - radiographer
  - dentist
host:
  name: Dr Amara
  role: Clinical tutor
  art: woman_health_worker_medium_dark_skin_tone
days:
  - title: How the heart works
    art: anatomical_heart
    steps:
      - scene: Welcome to medical school. To understand what goes wrong, you first need to know what goes right. We start with a muscle the size of your fist.
      - order: Follow a drop of blood that is returning from your leg.
        items:
          - Right side of the heart
          - Lungs
          - Left side of the heart
          - Aorta, the main artery
          - The body’s muscles and organs
        explanation: The heart is two pumps side by side. The right sends blood to collect oxygen, and the left delivers it.
      - sort: Sort the features of these blood vessels.
        groups:
          Arteries:
            - Carry blood away from the heart
            - Have a pulse
          Veins:
            - Carry blood back to the heart
            - Have valves along their length
        explanation: Arteries take the full force of each beat. Pressure in veins is low, so valves stop blood from sliding backwards.
      - quiz: You count 18 beats at a wrist in 15 seconds. What is the heart rate?
        correct: 72 a minute
        incorrect:
          - 54 a minute
          - 90 a minute
        explanation: Multiply by four. A resting adult is usually between 60 and 100.
      - read: The coronary arteries supply this blood. If one became narrow, when would you notice first?
        chart:
          style: bar
          title: Blood flow to the heart’s own muscle
          unit: ml a minute
          points:
            - { label: Resting, value: 250 }
            - { label: Walking, value: 450 }
            - { label: Running, value: 900 }
        correct: During exercise
        incorrect:
          - While asleep
          - Just after sitting down
        explanation: A narrow pipe can cope at rest but can’t deliver more when it’s needed. Remember that for tomorrow.
      - write: Explain to a younger child why their heart speeds up when they run.
        model_answer: Your muscles need oxygen to move, and your blood delivers it. When you run they need more, so your heart pumps faster to keep up.
        criteria:
          - Mentions oxygen
          - Links muscles and blood
          - Uses simple words
    ending: You know the pump and its fuel lines. Tomorrow you meet Mr Doyle.
  - title: Taking a history
    art: speech_balloon
    steps:
      - scene: Mr Doyle is 58, drives a taxi and has come to the GP with a tight chest. Doctors call his story the history. It often tells us more than any scan.
      - choice: He sits down, looking nervous. How do you begin?
        best:
          text: “Tell me what’s been happening.”
          outcome: He talks for a minute and gives you most of what you need.
        fair:
          text: “Is the pain sharp or dull?”
          outcome: “Dull.” You get one fact, and he waits for the next question.
        poor:
          text: “It’s probably indigestion, isn’t it?”
          outcome: He’s relieved to agree, and he leaves out the important part.
      - read: What brings it on?
        document:
          title: What he tells you
          lines:
            - A heavy feeling in the middle of his chest
            - Comes on when he climbs stairs
            - Fades after a few minutes’ rest
            - No link with meals
            - Has been the same for two months
        correct: Effort
        incorrect:
          - Eating
          - Lying flat
        explanation: What starts a pain and what stops it are two of the most useful questions in medicine.
      - sort: These all raise his risk of heart disease. Which can be changed?
        groups:
          Can change:
            - Smoking
            - Sitting all day
            - High blood pressure
          Can’t change:
            - His age
            - His father’s early heart attack
        explanation: Doctors ask about both. The first group becomes part of the treatment.
      - quiz: He goes quiet, then says, “My dad was 59.” What is the best reply?
        correct: “Are you worried it’s the same?”
        incorrect:
          - “Try not to think about that for now.”
          - “And do you have any allergies?”
        explanation: He has dropped a cue. Finding out what a patient fears is as much a part of the history as the symptoms.
      - write: Summarise his story for Dr Amara.
        model_answer: Mr Doyle is a 58-year-old taxi driver with two months of central chest heaviness on stairs, which eases with rest. He smokes and has high blood pressure. His father had a heart attack, and he fears the same.
        criteria:
          - Age and main symptom first
          - Trigger and relief
          - Risks and worries
    ending: You have his story. Next you’ll work out what it means.
  - title: Make the diagnosis
    art: stethoscope
    steps:
      - scene: We never jump to one answer. We list everything that it could be, which is the differential diagnosis, and then test the list against the evidence.
      - sort: Match each clue to the cause that it suggests.
        groups:
          Heart:
            - Heavy ache when walking uphill
          Stomach acid:
            - Burning after a big meal
            - Sour taste when lying down
          Chest muscle:
            - Hurts when you press the spot
            - Began after lifting boxes
        explanation: The same part of the body can hurt for very different reasons. Patterns help you to tell them apart.
      - order: Put the doctor’s method in order.
        items:
          - Take the history
          - Examine the patient
          - Order tests
          - Agree a treatment
        explanation: Tests come after thinking. Each one should answer a question that the story has raised.
      - read: Which diagnosis fits everything?
        document:
          title: Mr Doyle’s results
          lines:
            - 'Heart tracing at rest: normal'
            - 'Blood count: normal'
            - 'Cholesterol: high'
            - 'CT scan: one coronary artery badly narrowed'
        correct: Angina
        incorrect:
          - Anaemia
          - Nothing, as the tracing is normal
        explanation: Angina is pain from heart muscle that is short of blood during effort. A tracing taken at rest can easily be normal.
      - choice: It’s time to tell him.
        best:
          text: Sketch the artery, then ask him to explain it back
          outcome: He says, “So it’s a furred-up pipe, and it’s treatable.” He has understood.
        fair:
          text: Give him a good leaflet to read at home
          outcome: It’s accurate, but he lies awake with questions.
        poor:
          text: Say that he has stable ischaemic coronary disease
          outcome: He nods politely and hears only “disease”.
      - quiz: Which advice matters most for his safety?
        correct: Call 999 if the pain won’t go with rest and his spray
        incorrect:
          - Avoid stairs and all other exercise from now on
          - Come back in a year if the pain has become any worse
        explanation: Pain that doesn’t settle could be a heart attack. Telling patients when to get help is called safety-netting.
    ending: It’s angina. Tomorrow you’ll find that treating it isn’t only about science.
  - title: A hard choice
    art: balance_scale
    steps:
      - scene: 'Medical ethics has four principles: respect people’s choices, do good, avoid harm and be fair. The hard days are when they pull in different directions.'
      - sort: Which principle is at work?
        groups:
          Respecting choice:
            - Asking consent before a test
            - Accepting a refusal
          Being fair:
            - Seeing the sickest first
            - Using one waiting list for rich and poor
        explanation: Their formal names are autonomy and justice. You’ll meet them at any medical school interview.
      - read: Out of 100 people who take the tablet, how many are spared?
        chart:
          style: bar
          title: Heart attacks or strokes in 10 years, in a made-up trial
          unit: out of 100 people
          points:
            - { label: No tablet, value: 20 }
            - { label: Daily tablet, value: 15 }
        correct: '5'
        incorrect:
          - '15'
          - '25'
        explanation: You could say “a quarter fewer” or “5 in 100”. Both are true, but the second helps patients to judge for themselves.
      - choice: He understands the numbers but says that he doesn’t want the tablet.
        best:
          text: Ask why, and respect his decision
          outcome: He’s afraid of side effects. You talk them through, and he says that he’ll think about it.
        fair:
          text: Note his refusal and move on
          outcome: It’s his right, but you never learn about a fear that you could have eased.
        poor:
          text: Ask his wife to crush it into his dinner
          outcome: Secretly medicating an adult who can decide for himself is unlawful.
      - quiz: His boss phones to ask what’s wrong with him. What do you share?
        correct: Nothing without his consent
        incorrect:
          - Only the name of the condition
          - Whatever affects his shifts at work
        explanation: You advise Mr Doyle on the driving rules and who he must tell. Confidentiality is broken only in rare cases, such as a serious risk to others.
      - write: Should smokers wait longer for heart treatment? Give your view and one point against it.
        model_answer: I don’t think so, because care should depend on need, and many illnesses are partly linked to how we live. Some would say that it’s unfair on people who avoid the risk, but helping smokers to quit does more good.
        criteria:
          - Takes a position
          - Uses a principle
          - Treats the other side fairly
    ending: You’ve used the four principles that doctors rely on. Tomorrow, the hospital rings.
  - title: On the ward
    art: hospital
    steps:
      - scene: Six months on, Mr Doyle arrives by ambulance. The pain began in his armchair and hasn’t stopped for 40 minutes. He’s grey and sweating. Use everything that you’ve learned.
      - quiz: What is the key difference from before?
        correct: It came on at rest and won’t stop
        incorrect:
          - It is in the middle of his chest
          - He is six months older than he was
        explanation: A narrow artery hurts on effort. Pain at rest that lasts suggests that a clot has now blocked it.
      - read: What should happen?
        document:
          title: Emergency notes
          lines:
            - 'Heart tracing: clear pattern of a major heart attack'
            - 'Blood test: result due in 60 minutes'
            - 'Artery-opening team: ready now'
            - 'Aspirin: given by paramedics'
        correct: Open the artery now
        incorrect:
          - Wait for the blood test to confirm it
          - Repeat the tracing in the morning
        explanation: Heart muscle is dying every minute. When a test won’t change your decision, you don’t wait for it.
      - order: Put the procedure in order.
        items:
          - Explain it and get his consent
          - Pass a thin tube in from the wrist
          - Inject dye to find the blockage
          - Open it with a balloon and a stent
        explanation: A stent is a tiny mesh tube that holds the artery open. He’s awake throughout.
      - choice: Next day you see that a medicine is on his chart twice. The consultant wrote it.
        best:
          text: Point it out before the next dose
          outcome: She thanks you and corrects it. Safe teams let the most junior person speak.
        fair:
          text: Leave a note for the pharmacist
          outcome: It’s caught, but only just in time.
        poor:
          text: Assume that she must have a reason
          outcome: He gets a double dose and faints in the corridor.
      - write: He asks, “Is my life over?” Answer him.
        model_answer: No. It was serious, and it’s natural to feel shaken. The artery is open again, and most people get back to the things they enjoy. Tablets, a rehab class and stopping smoking will all protect you. What do you most want to get back to?
        criteria:
          - Honest and hopeful
          - Gives him something to do
          - Invites him to talk
    ending: Mr Doyle walks out three days later. You’ve followed a case from anatomy to recovery.
