employer_id: sse
title: Turbine 14 is down on power
role: Wind turbine technician
art: high_voltage
brief: Diagnose a faulty wind turbine, pick a safe time to climb and get it generating again.
skills: [problem_solving, teamwork]
career_ids:
  - wind-turbine-technician
  - renewable-energy-engineer
  - electrician
  - electrical-engineer
  - overhead-line-worker
host:
  name: Morag
  role: Lead technician
  art: woman_construction_worker_light_skin_tone
steps:
  - scene: One turbine on the hill is making less electricity than it should. It’s an 80-metre climb, so we work out what’s wrong and pack the right parts before we leave the ground.
  - read: Which part do you pack?
    document:
      title: Turbine 14 log
      lines:
        - 13:02 Strong wind, full power
        - 13:20 Gearbox oil 78°C and rising
        - '13:21 Oil cooler fan: no current'
        - 13:35 Power limited to protect gearbox
    correct: A cooler fan motor
    incorrect:
      - A complete new gearbox
      - A wind speed sensor
    explanation: The fan isn’t running, so the oil overheats and the turbine holds itself back. Low power is only the symptom.
  - read: The site’s limit for this job is 12. Which day is safe and loses the least electricity?
    chart:
      style: bar
      title: Wind forecast
      unit: metres a second
      points:
        - { label: Tue, value: 19 }
        - { label: Wed, value: 7 }
        - { label: Thu, value: 11 }
        - { label: Fri, value: 17 }
    correct: Wednesday
    incorrect:
      - Thursday
      - Tuesday
    explanation: Two days are within the limit, but the turbine must be stopped while you work, so choose the calmer one.
  - order: Make the fan circuit safe before you touch it.
    items:
      - Switch off and lock the isolator
      - Check your tester on a known supply
      - Test that the circuit is dead
      - Check your tester again
    explanation: A broken tester would also read zero. Proving it before and after is how electricians know that dead means dead.
  - choice: At the top, you spot a frayed strap on Morag’s harness. She has one more job outside on the roof.
    best:
      text: Tell her and stop the job
      outcome: She thanks you, and a spare comes up on the hoist. Anyone can call a stop, however new.
    fair:
      text: Offer to go out in her place
      outcome: She’s off the roof, but she still has to climb down in that harness.
    poor:
      text: Mention it when you’re both back at the van
      outcome: She worked at 80 metres on kit that might not have held her.
  - quiz: The repair restores 2 megawatts. How much extra energy is that over 6 windy hours?
    correct: 12 megawatt-hours
    incorrect:
      - 3 megawatt-hours
      - 8 megawatt-hours
    explanation: Energy is power multiplied by time. That’s why one small fan was worth the climb.
  - write: Fill in the job report.
    model_answer: Turbine 14 was limiting power because its oil cooler fan had failed. We isolated it, replaced the motor and tested it, and the oil now holds at 60°C. One harness was taken out of use with a frayed strap.
    criteria:
      - Fault and fix
      - How you know that it worked
      - The safety issue
ending: Turbine 14 is back at full power before the evening peak.
