employer_id: rolls-royce
title: The engine that ran warm
role: Aerospace engineer
art: airplane
brief: Use flight data to find a fault in a jet engine before it becomes a problem.
skills: [problem_solving, communication]
career_ids:
  - aerospace-engineer
  - aircraft-engineer
  - mechanical-engineer
  - space-engineer
  - marine-engineer
host:
  name: Priya
  role: Service engineer
  art: woman_mechanic_medium_dark_skin_tone
steps:
  - scene: Jet engines send us data from every flight. One that works desert routes has started to behave differently from its twin on the other wing. Let’s find out why.
  - order: First, follow the air through the engine.
    items:
      - The fan draws it in
      - The compressor squeezes it
      - Fuel burns in it
      - Hot gas spins the turbine
      - It rushes out of the nozzle
    explanation: The turbine drives the fan and compressor through shafts. It sits just behind the flame, so it has the hardest life.
  - read: What does the data show?
    chart:
      style: line
      title: Exhaust temperature above its twin
      unit: °C
      points:
        - { label: Jan, value: 2 }
        - { label: Feb, value: 3 }
        - { label: Mar, value: 2 }
        - { label: Apr, value: 9 }
        - { label: May, value: 17 }
        - { label: Jun, value: 26 }
    correct: A steady rise since March
    incorrect:
      - One faulty reading in June
      - Normal ups and downs
    explanation: One odd point could be noise. Three rises in a row is a trend. Comparing twins rules out the weather, as both fly through the same air.
  - quiz: How can you see the turbine blades without taking the engine apart?
    correct: Feed in a thin camera
    incorrect:
      - Run it at full power and listen closely
      - Shine a torch through the fan at the front
    explanation: A thin camera called a borescope goes in through small ports that are designed into the casing.
  - read: What does the manual require?
    document:
      title: Inspection of blade 41
      lines:
        - 'Cooling holes: partly blocked by dust'
        - 'Crack found: 2.6 mm'
        - 'Manual, under 1.0 mm: keep flying'
        - 'Manual, 1.0 to 2.0 mm: recheck in 50 flights'
        - 'Manual, over 2.0 mm: remove engine'
    correct: Remove the engine
    incorrect:
      - Recheck after 50 flights
      - Clean the holes and keep flying
    explanation: 2.6 mm is past the limit. Dust blocked the air that cools the blade, so it ran hot and cracked.
  - choice: The airline says that the plane is full tomorrow and asks for just one more flight.
    best:
      text: Say no, and help them find a spare engine
      outcome: They’re disappointed, but a spare is on a lorry within hours.
    fair:
      text: Say no and end the call
      outcome: It’s safe, but you’ve left a customer alone with a big problem.
    poor:
      text: Agree, as it’s only 0.6 mm over
      outcome: Priya stops you. A safety limit isn’t something that you can bargain with.
  - write: Other engines fly the same routes. What do you recommend?
    model_answer: Check the temperature trend of every engine on desert routes this week, and inspect any that are rising. Ask the design team whether the cooling holes could resist dust better.
    criteria:
      - Looks beyond this one engine
      - Uses the evidence
      - Tackles the cause
ending: The engine is swapped overnight, the blade goes to the lab and no passenger is even delayed.
