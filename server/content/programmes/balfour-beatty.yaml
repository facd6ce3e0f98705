employer_id: balfour-beatty
title: Pour day
role: Assistant site manager
art: building_construction
brief: Get the foundations of a new sports hall dug and poured safely, then line up the trades.
skills: [leadership, problem_solving]
career_ids:
  - construction-manager
  - civil-engineer
  - quantity-surveyor
  - plant-operator
  - bricklayer
  - scaffolder
  - roofer
  - plasterer
  - plumber
  - carpenter
  - project-manager
host:
  name: Nia
  role: Site manager
  art: woman_construction_worker_dark_skin_tone
steps:
  - scene: Hard hat, boots, hi-vis. Good. This muddy field will be a school sports hall. A site manager’s job is the right people and materials, in the right order, with nobody hurt.
  - choice: The digger driver is ready, but an old drawing shows a power cable somewhere near the trench.
    best:
      text: Scan the ground and dig trial holes by hand
      outcome: The cable is a metre from where the drawing said, right in the digger’s path.
    fair:
      text: Move the trench line slightly and go slowly
      outcome: You miss it by luck, and now the foundation is in the wrong place.
    poor:
      text: Trust the drawing and start
      outcome: The bucket snags the cable. Buried cables can kill, and the site is shut.
  - read: Before any allowance for waste, how many lorry loads is that?
    document:
      title: Concrete order
      lines:
        - Plant room slab
        - 'Length: 10 m'
        - 'Width: 6 m'
        - 'Depth: 0.2 m'
        - One lorry carries 6 cubic metres
    correct: '2'
    incorrect:
      - '10'
      - '20'
    explanation: 10 × 6 × 0.2 is 12 cubic metres, or two loads. Concrete starts to set in a couple of hours, so you can’t pop back for more.
  - read: The engineer wants nights above 5°C after the pour. Which is the first day that works?
    chart:
      style: line
      title: Overnight low this week
      unit: °C
      points:
        - { label: Mon, value: 1 }
        - { label: Tue, value: 0 }
        - { label: Wed, value: 2 }
        - { label: Thu, value: 7 }
        - { label: Fri, value: 8 }
    correct: Thursday
    incorrect:
      - Wednesday
      - Friday
    explanation: Fresh concrete that freezes never reaches full strength. Good managers read the forecast as closely as the drawings.
  - order: Now book the trades in order.
    items:
      - Groundworkers lay foundations
      - Steel frame and walls go up
      - Roofers make it watertight
      - Electricians and plumbers run cables and pipes
      - Plasterers and decorators finish
    explanation: Cables and pipes go in before the walls are closed up. That’s called first fix.
  - sort: Walk the site. What do you stop straight away?
    groups:
      Stop the job:
        - Someone in a deep trench with no supports
        - A scaffold with a missing guard rail
      Carry on:
        - A lorry reversing with a trained marshal
        - Cutting blocks with water spray and a mask
    explanation: Collapses and falls kill in seconds. The other two are risks that are being properly controlled.
  - write: Write a note to the neighbours about Thursday’s pour.
    model_answer: On Thursday concrete lorries will use Mill Lane between 09:30 and 14:30, avoiding the school run. There will be some noise, and we’ll sweep the road afterwards. Please ask for Nia at the gate if there’s a problem.
    criteria:
      - What and when
      - How you’ll limit the nuisance
      - Who to talk to
ending: The slab is level, the cable is untouched and everybody went home safe.
