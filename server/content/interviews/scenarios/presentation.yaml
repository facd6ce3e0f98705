- id: travel-to-school
  exercise: presentation
  title: A better school run
  art: bicycle
  brief: A head teacher wants fewer cars at the school gate and has £2,000 to spend. Read the survey, build three slides, present them out loud and answer one question.
  duration_seconds: 90
  chart:
    title: Why 100 students do not cycle
    bars:
      - {label: Nowhere to lock a bike, value: 46}
      - {label: Roads feel unsafe, value: 27}
      - {label: Live too far away, value: 18}
      - {label: No bike, value: 9}
  question: If I can only do one thing this term, what should it be and why?
  model_answer: I recommend building a bike shelter, because 46 of the 100 students have nowhere to lock a bike. Next, we should count the cars at the gate for one week before and after it opens.
  steps:
    - id: opening
      speaker: {name: Ms Okafor, art: woman_office_worker_dark_skin_tone}
      title: Opening
      text: How will you start?
      skill: communication
      options:
        - id: a
          text: My talk is about travelling to school
          points: 1
          feedback: Clear, but it gives no reason to listen.
        - id: b
          text: One change could get 46 more students cycling
          points: 2
          feedback: You led with the main point.
        - id: c
          text: Sorry, I did not have long to prepare
          points: 0
          feedback: An apology makes people doubt what follows.
    - id: evidence
      speaker: {name: Ms Okafor, art: woman_office_worker_dark_skin_tone}
      title: Evidence
      text: What will you show to back it up?
      skill: problem_solving
      options:
        - id: a
          text: Bike parking is the biggest barrier in the survey
          points: 2
          feedback: You picked the finding that matters most.
        - id: b
          text: Everybody knows that cars are bad
          points: 0
          feedback: That is an opinion, and you had data.
        - id: c
          text: Nine students do not own a bike
          points: 1
          feedback: True, but it is the smallest group.
    - id: close
      speaker: {name: Ms Okafor, art: woman_office_worker_dark_skin_tone}
      title: Close
      text: How will you finish?
      skill: leadership
      options:
        - id: a
          text: So, yes. That is about it
          points: 0
          feedback: The ending is what people remember, so use it.
        - id: b
          text: We should all try to be greener
          points: 1
          feedback: A good wish, but nobody knows what to do next.
        - id: c
          text: Build a shelter by Easter, then count the cars
          points: 2
          feedback: A clear action, a date and a way to check.
- id: museum-visitors
  exercise: presentation
  title: Wake up the museum
  art: classical_building
  brief: A town museum wants more teenage visitors and cannot afford a new building. Read the survey, build three slides, present them out loud and answer one question.
  duration_seconds: 90
  chart:
    title: What would bring 100 teenagers in
    bars:
      - {label: Hands-on workshops, value: 41}
      - {label: Opening after school, value: 34}
      - {label: A cheaper café, value: 15}
      - {label: More posters, value: 10}
  question: Our staff are already busy. What would you try first, and why?
  model_answer: I suggest one workshop after school each month, because 75 of the 100 teenagers asked for one of those two things. Next, we should run a trial for three months and count who comes.
  steps:
    - id: opening
      speaker: {name: Ms Okafor, art: woman_office_worker_dark_skin_tone}
      title: Opening
      text: How will you start?
      skill: creativity
      options:
        - id: a
          text: Imagine a queue of teenagers here at 4pm
          points: 2
          feedback: You gave the audience a picture of success.
        - id: b
          text: This museum is really boring
          points: 0
          feedback: Insulting the audience makes them stop listening.
        - id: c
          text: I will now go through the survey
          points: 1
          feedback: Clear, but it does not spark interest.
    - id: evidence
      speaker: {name: Ms Okafor, art: woman_office_worker_dark_skin_tone}
      title: Evidence
      text: What will you show to back it up?
      skill: problem_solving
      options:
        - id: a
          text: Fifteen people want a cheaper café
          points: 1
          feedback: True, but two other answers matter far more.
        - id: b
          text: My friends would like a gaming room
          points: 0
          feedback: A few friends are weaker evidence than the survey.
        - id: c
          text: Three in four want workshops or later opening
          points: 2
          feedback: You combined two findings into one strong point.
    - id: close
      speaker: {name: Ms Okafor, art: woman_office_worker_dark_skin_tone}
      title: Close
      text: How will you finish?
      skill: communication
      options:
        - id: a
          text: Here are ten more things you could try
          points: 1
          feedback: Lots of ideas, but your main one gets lost.
        - id: b
          text: Try one after-school workshop next month
          points: 2
          feedback: One small step that is easy to say yes to.
        - id: c
          text: Build a new wing just for teenagers
          points: 0
          feedback: The brief ruled out a new building.
