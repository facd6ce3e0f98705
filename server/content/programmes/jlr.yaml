employer_id: jlr
title: Chase the leak
role: Manufacturing technician
art: wrench
brief: New cars are failing the water test. Trace the fault back along the production line.
skills: [problem_solving, teamwork]
career_ids:
  - maintenance-technician
  - robotics-engineer
  - motor-mechanic
  - motorsport-engineer
  - cnc-machinist
  - welder
host:
  name: Kerry
  role: Quality engineer
  art: woman_factory_worker_light_skin_tone
steps:
  - scene: Every car gets drenched in a test booth before it leaves. This week some have come out with wet carpets. Drying them is easy. I want to know why.
  - read: You have one afternoon. Where do you start?
    chart:
      style: bar
      title: Where the water got in
      unit: cars
      points:
        - { label: Windscreen, value: 19 }
        - { label: Door seal, value: 3 }
        - { label: Boot, value: 2 }
        - { label: Sunroof, value: 1 }
    correct: The windscreen
    incorrect:
      - The sunroof, as it’s on top
      - A little time on each of the four
    explanation: 19 of 25 leaks have one source. Engineers rank faults like this, in a Pareto chart, to fix the biggest first.
  - choice: A robot lays the windscreen glue. You see it leave a gap on the car going past right now.
    best:
      text: Pull the cord that stops the line
      outcome: The team leader thanks you. A few minutes’ stop costs far less than a car park full of leaks.
    fair:
      text: Note that car’s number for repair
      outcome: That car is fixed, but six more get the same gap.
    poor:
      text: Reach in and smooth the glue with your glove
      outcome: Never enter a robot’s cell while it’s live. The safety gate trips, and so does your supervisor.
  - order: Keep asking why. Put the chain in order, from symptom to root cause.
    items:
      - The carpet is wet
      - The glue has a gap
      - The nozzle is partly blocked
      - The nozzle wasn’t changed
      - It’s missing from the maintenance list
    explanation: This is the Five Whys. Stop at the nozzle and the fault returns next month.
  - quiz: Before a technician goes in to change the nozzle, what must happen?
    correct: They lock off the power with their own padlock
    incorrect:
      - The robot is set to run at its slowest speed
      - A colleague agrees to keep an eye on the switch
    explanation: With the only key in their pocket, nobody can restart the machine by mistake.
  - read: Which car is out of tolerance?
    document:
      title: Glue bead check
      lines:
        - 'Target height: 12 mm, plus or minus 1 mm'
        - 'Car A: 11.2 mm'
        - 'Car B: 12.9 mm'
        - 'Car C: 10.8 mm'
    correct: Car C
    incorrect:
      - Car A
      - Car B
    explanation: Anything from 11 to 13 mm passes. No two parts are identical, so drawings say how much difference is allowed.
  - write: Leave a handover note for the night shift.
    model_answer: Windscreen leaks were caused by a blocked glue nozzle, changed at 15:10. Car C is held for rework. Please measure the bead on every tenth car and stop the line if it’s outside 11 to 13 mm.
    criteria:
      - The cause
      - What’s been done
      - What they should check
ending: With the nozzle on the maintenance list, the next 500 cars come through bone dry.
