employer_id: easyjet
title: Fog at Inverness
role: Trainee first officer
art: airplane_departure
brief: Plan a flight, work with the crew and make the call when the weather closes in.
skills: [teamwork, leadership]
career_ids:
  - pilot
  - cabin-crew
  - air-traffic-controller
host:
  name: Captain Adeyemi
  role: Training captain
  art: woman_pilot_dark_skin_tone
steps:
  - scene: We’re taking 150 people to Inverness, and there may be fog. Handling the aircraft is only part of this job. The rest is staying ahead of it, with a plan B always ready.
  - read: What is the least fuel that you can leave with?
    document:
      title: Fuel plan
      lines:
        - 'Taxi: 200 kg'
        - 'Trip: 3,000 kg'
        - 'Contingency: 200 kg'
        - 'Diversion to Aberdeen: 900 kg'
        - 'Final reserve: 1,100 kg'
    correct: 5,400 kg
    incorrect:
      - 3,200 kg
      - 4,300 kg
    explanation: Every line counts. The final reserve is there to be still in the tanks when you land. With fog about, the captain adds extra.
  - sort: Who do you need for each job?
    groups:
      Air traffic control:
        - Permission to take off
        - A different cruising height
      Engineer:
        - A dent found on the walk-round
      Cabin crew:
        - A passenger who feels faint
        - Doors ready for departure
    explanation: A flight depends on dozens of people, and pilots have to trust each one’s expertise.
  - choice: You’re cleared to climb to 6,000 feet, but the captain sets 7,000.
    best:
      text: Say, “Captain, I heard six thousand”
      outcome: She checks with the controller, corrects it and thanks you. That’s why there are two of you.
    fair:
      text: Ask if she’s happy with all the settings
      outcome: She says yes. Your hint was too soft, and you have to try again.
    poor:
      text: Stay quiet, as she has far more experience
      outcome: You climb towards another aircraft’s level, and the controller has to step in.
  - read: Today’s approach needs 550 m. It’s 08:50, and you have fuel to circle for ten minutes. What now?
    chart:
      style: line
      title: Visibility at Inverness
      unit: metres
      points:
        - { label: '07:20', value: 900 }
        - { label: '07:50', value: 600 }
        - { label: '08:20', value: 350 }
        - { label: '08:50', value: 200 }
    correct: Divert to Aberdeen
    incorrect:
      - Circle until the fog lifts
      - Go lower and have a look
    explanation: It’s below the limit and getting worse. Deciding early keeps your options open.
  - order: Pilots have a fixed order of priorities when they’re busy. What is it?
    items:
      - Fly the aircraft
      - Know where you’re heading
      - Talk to air traffic control
      - Update the passengers
    explanation: “Aviate, navigate, communicate.” Nothing else matters unless someone is flying the plane.
  - write: Tell the passengers.
    model_answer: Good morning from the flight deck. The fog at Inverness is too thick for us to land, so we’re going to Aberdeen, where it’s clear. We’ll be down in twenty minutes and staff will arrange your onward travel. I’m sorry for the delay.
    criteria:
      - Calm and truthful
      - No jargon
      - Says what happens next
ending: You land at Aberdeen with fuel to spare. Late and safe counts as a good day’s flying.
