employer_id: translink
title: Tree on the line
role: Transport controller
art: train
brief: A storm blocks the railway in the morning rush. Keep people safe and get them moving.
skills: [problem_solving, communication]
career_ids:
  - train-driver
  - bus-driver
  - rail-engineering-technician
host:
  name: Aoife
  role: Duty controller
  art: woman_red_hair
steps:
  - scene: From this room we can see every train and talk to drivers, signallers and bus depots. It’s been blowing a gale all night. Hang on, that’s an emergency call from a driver.
  - order: She has stopped just short of a fallen tree. What happens, in order?
    items:
      - Stop other trains approaching
      - Send the track team
      - Arrange replacement buses
      - Reopen once the line is inspected
    explanation: Protect the line before anything else. The track team goes next, as every minute of their journey adds to the closure.
  - quiz: The driver gives her location over a crackly radio. What do you do?
    correct: Repeat it back to her
    incorrect:
      - Say “OK” to keep the channel free
      - Work it out later from the timetable
    explanation: Safety messages are always read back. “Fifteen” and “fifty” sound alike, and they’re miles apart.
  - read: What do you order?
    document:
      title: Waiting at the station
      lines:
        - 'Passengers: 230'
        - 'Seats on each coach: 50'
        - One passenger uses a wheelchair
    correct: Five coaches, at least one accessible
    incorrect:
      - Four coaches and a note of apology
      - Five of whichever coaches are closest
    explanation: Four would leave 30 people behind. A replacement service has to work for every passenger.
  - choice: The nearest coach driver is about to reach his legal driving limit, but he offers to do the run.
    best:
      text: Send a rested driver from further away
      outcome: It takes twelve minutes longer, and everyone arrives safely.
    fair:
      text: Cancel that coach and let people wait for the next
      outcome: It’s legal, but fifty people stand in the rain for an hour.
    poor:
      text: Accept, since it’s an emergency for the passengers
      outcome: Tired drivers crash. Being late isn’t a reason to break the limit.
  - read: At this rate, when will trains be back on time?
    chart:
      style: line
      title: Average delay after reopening
      unit: minutes
      points:
        - { label: '11:00', value: 32 }
        - { label: '12:00', value: 24 }
        - { label: '13:00', value: 16 }
        - { label: '14:00', value: 8 }
    correct: '15:00'
    incorrect:
      - '14:30'
      - '17:00'
    explanation: The delay shrinks by eight minutes an hour. It lingers because trains and crews have ended up in the wrong places.
  - write: Write the announcement that passengers should have heard at 08:00.
    model_answer: We’re sorry, a fallen tree is blocking the line and no trains can run to Belfast. Coaches will leave from the front of the station at 08:20, and your ticket is valid. We’ll update you in ten minutes.
    criteria:
      - Gives the real reason
      - Tells people what to do
      - Says when they’ll hear more
ending: The line reopens at 10:40. Everyone got there, and the students made their exam.
