employer_id: foster-and-partners
title: A library for everyone
role: Architectural assistant
art: triangular_ruler
brief: Turn a town’s wish list into a design for a small library that stays cool and welcomes everybody.
skills: [creativity, communication]
career_ids:
  - architect
  - interior-designer
  - town-planner
  - landscape-architect
  - cad-technician
  - building-surveyor
  - product-designer
host:
  name: Rafael
  role: Architect
  art: man_artist_medium_skin_tone
steps:
  - scene: A town wants a library on an old car park. Before I draw anything, I ask who will use it and what the site is like. The shape comes from the answers.
  - read: Which way should the study room face?
    document:
      title: Site notes
      lines:
        - 'North: quiet park with tall trees'
        - 'South: bus station, noisy all day'
        - 'East: blank wall of a supermarket'
        - 'West: delivery yard'
    correct: North
    incorrect:
      - South
      - West
    explanation: It gets quiet, a view and soft, even daylight with little glare. Artists’ studios often face north for the same light.
  - sort: Zone the plan. Where does each space go?
    groups:
      Lively side:
        - Café
        - Toddlers’ story corner
        - Entrance desk
      Calm side:
        - Exam revision desks
        - Local history archive
    explanation: Grouping by noise lets the lively rooms shield the calm ones from the buses.
  - quiz: Your plan is drawn at 1:100. The main hall measures 12 cm on paper. How long is it really?
    correct: 12 m
    incorrect:
      - 1.2 m
      - 120 m
    explanation: Every centimetre stands for 100 cm, which is one metre.
  - choice: The floor has to sit half a metre above the street because of flood risk.
    best:
      text: Slope the whole approach gently
      outcome: Wheelchairs, buggies and everyone else arrive by the same front door.
    fair:
      text: Build steps with a platform lift beside them
      outcome: It works, until the day that the lift breaks down.
    poor:
      text: Build grand steps, with a ramp round by the bins
      outcome: Disabled visitors tell the council that it feels like being sent to the back.
  - read: The limit is 100 hours. What does the computer model tell you?
    chart:
      style: bar
      title: Summer overheating in the café
      unit: hours a year
      points:
        - { label: Plain glass, value: 310 }
        - { label: Inside blinds, value: 220 }
        - { label: Outside shades, value: 70 }
    correct: Stop the sun before it reaches the glass
    incorrect:
      - Inside blinds will be enough
      - No option meets the limit, so add air conditioning
    explanation: Once sunlight is through the glass, its heat is in the room. Outside shades cool it without using any energy.
  - write: Describe your design to a public meeting in two or three sentences.
    model_answer: You’ll walk up a gentle garden path into a bright café, shaded from the summer sun. The further in you go, the quieter it gets, until you reach a study room that looks into the trees.
    criteria:
      - Describes how it feels to visit
      - Gives a reason for a choice
      - No technical words
ending: The council approves the design. Your shaded reading window is on the front of the local paper.
